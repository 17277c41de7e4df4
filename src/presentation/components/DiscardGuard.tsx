import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './Sheet';

/** While `hasUnsavedChanges`, asks before the back button or gesture leaves the screen. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));
  return (
    pendingAction && (
      <ConfirmSheet
        icon="delete-outline"
        tone="danger"
        title={t('common.discard.title')}
        description={t('common.discard.description')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => {
          setPendingAction(null);
          navigation.dispatch(pendingAction);
        }}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}
