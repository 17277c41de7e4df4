import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';

export function BatterySheet({
  onConfirm,
  onClose,
}: {
  onConfirm: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="route"
      title={t('track.battery.title')}
      confirmLabel={t('track.battery.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Notice tone="warning" icon="battery-alert" message={t('track.battery.warning')} />
      <View style={styles.rows}>
        <ListRow
          icon="my-location"
          title={t('track.battery.permissionTitle')}
          subtitle={t('track.battery.permissionDescription')}
        />
        <ListRow
          icon="lock"
          title={t('track.battery.privacyTitle')}
          subtitle={t('track.battery.privacyDescription')}
        />
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, which aligns them with the sheet's content.
  rows: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
