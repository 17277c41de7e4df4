import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadGroups } from '../../../data/uploads/useUploadGroups';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../navigation/types';

/** Leads to uploads that need a decision, even when their site is no longer visible. */
export function RefusedUploadsNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useUploadGroups().filter(group => group.status === 'refused').length;
  return (
    count > 0 && (
      <Notice
        tone="danger"
        message={t('uploads.refusedCount', { count })}
        onPress={() => navigation.navigate('Uploads')}
      />
    )
  );
}
