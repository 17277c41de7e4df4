import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Device } from '../../../data/api/types';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import { DEVICE_KIND_ICONS } from '../sites/appearance';
import { formatStateAge, getDeviceTone } from './appearance';

interface DeviceStateCardProps {
  device: Device;
  isSiteOffline: boolean;
}

export function DeviceStateCard({ device, isSiteOffline }: DeviceStateCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  return (
    <Card style={styles.card}>
      <IconTile
        icon={DEVICE_KIND_ICONS[device.kind]}
        tone={getDeviceTone(device, isSiteOffline)}
        size={72}
        shape="circle"
      />
      <Column align="center">
        <Text
          aria-live="polite"
          size="large"
          weight="700"
          color={device.state === 'fault' ? 'danger' : 'text1'}
        >
          {t(`sites.deviceStates.${device.state}`)}
        </Text>
        <Text size="small" color="text2" align="center">
          {device.stateReportedAt
            ? t(isSiteOffline ? 'control.lastKnown' : 'control.reported', {
                age: formatStateAge(t, device.stateReportedAt, now),
              })
            : t('sites.detail.noState')}
        </Text>
      </Column>
      {device.lockout && <Pill tone="warning" icon="lock" label={t('control.lockout.active')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
});
