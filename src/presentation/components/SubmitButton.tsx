import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../data/ServicesContext';
import { Button } from './Button';
import { Text } from './Text';

/** A screen's main action when it needs the server. While offline it is disabled and says why. */
export function SubmitButton({ disabled, ...props }: ComponentProps<typeof Button>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Text size="small" color="text3" align="center">
          {t('common.needsConnection')}
        </Text>
      )}
      <Button size="large" {...props} disabled={disabled || !isOnline} />
    </>
  );
}
