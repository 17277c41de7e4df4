import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '../../../data/api/types';
import { useCurrentUser } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { ReleaseLockoutSheet, SetLockoutSheet } from './LockoutSheets';

export function LockoutCard({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow();
  const [isLocking, setIsLocking] = useState(false);
  // A confirmation opened for one lockout must not release a later one.
  const [lockedAtToRelease, setLockedAtToRelease] = useState<string | null>(null);
  const { lockout } = device;
  return (
    <>
      {lockout ? (
        <TitledCard
          icon="lock"
          tone="warning"
          title={t('control.lockout.title')}
          subtitle={t('control.lockout.owner', {
            name: lockout.userName,
            time: formatTime(t, lockout.lockedAt, now),
          })}
        >
          <Text>{lockout.reason}</Text>
          <Notice tone="warning" message={t('control.lockout.isolation')} />
          {lockout.userId === user.id || user.role === 'admin' ? (
            <Button
              label={t('control.lockout.release')}
              icon="lock-open"
              variant="tinted"
              onPress={() => setLockedAtToRelease(lockout.lockedAt)}
            />
          ) : (
            <Text size="small" color="text3">
              {t('control.lockout.notOwner', { name: lockout.userName })}
            </Text>
          )}
        </TitledCard>
      ) : (
        <RowGroup>
          <ListRow
            icon="lock-outline"
            title={t('control.lockout.title')}
            subtitle={t('control.lockout.description')}
            onPress={() => setIsLocking(true)}
          />
        </RowGroup>
      )}
      {isLocking && <SetLockoutSheet device={device} onClose={() => setIsLocking(false)} />}
      {lockout?.lockedAt === lockedAtToRelease && (
        <ReleaseLockoutSheet device={device} onClose={() => setLockedAtToRelease(null)} />
      )}
    </>
  );
}
