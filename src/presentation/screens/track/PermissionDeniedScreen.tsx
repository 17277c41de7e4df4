import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen, ScrollBody } from '../../components/Screen';
import { useBackHandler } from '../../hooks/useBackHandler';

function PermissionPill({ isAllowed }: { isAllowed: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      tone={isAllowed ? 'success' : 'danger'}
      label={t(isAllowed ? 'track.denied.allowed' : 'track.denied.notAllowed')}
    />
  );
}

interface PermissionDeniedScreenProps {
  isAllowedWhenInUse: boolean;
  onDismiss: () => void;
}

export function PermissionDeniedScreen({
  isAllowedWhenInUse,
  onDismiss,
}: PermissionDeniedScreenProps): ReactNode {
  const { t } = useTranslation();
  const { locationPermissions } = useServices().adapters;
  useBackHandler(true, onDismiss);
  return (
    <Screen
      title={t('common.tabs.track')}
      footer={
        <Row align="stretch">
          <Button
            label={t('track.denied.notNow')}
            variant="tinted"
            size="large"
            onPress={onDismiss}
            style={styles.action}
          />
          <Button
            label={t('common.openSettings')}
            size="large"
            onPress={locationPermissions.openSettings}
            style={styles.action}
          />
        </Row>
      }
    >
      <ScrollBody>
        <Column>
          <EmptyState
            icon="location-off"
            tone="warning"
            title={t('track.denied.title')}
            description={t('track.denied.description')}
          />
        </Column>
        <RowGroup>
          <ListRow
            icon="my-location"
            title={t('track.denied.whenInUse')}
            subtitle={t('track.denied.whenInUseDescription')}
            trailing={<PermissionPill isAllowed={isAllowedWhenInUse} />}
          />
          <ListRow
            icon="screen-lock-portrait"
            title={t('track.denied.always')}
            subtitle={t('track.denied.alwaysDescription')}
            trailing={<PermissionPill isAllowed={false} />}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
