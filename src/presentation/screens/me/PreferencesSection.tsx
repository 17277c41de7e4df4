import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  requestNotificationPermission,
  useIsNotificationPermissionDenied,
} from '../../../data/queries/notificationPermission';
import { useSetNotificationsEnabled } from '../../../data/queries/profile';
import { useCurrentUser, useIsOnline, useServices } from '../../../data/ServicesContext';
import type { IconName } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { type Option, Select } from '../../components/Select';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { updatePreferences, usePreferences } from '../../stores/preferencesStore';

const LANGUAGES = ['zh', 'en'] as const;
const THEME_MODES = ['system', 'light', 'dark'] as const;

interface SelectRowProps<Value extends string> {
  icon: IconName;
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SelectRow<Value extends string>({ icon, ...props }: SelectRowProps<Value>): ReactNode {
  const selectedOption = props.options.find(option => option.value === props.value);
  return (
    <Select {...props}>
      <ListRow
        icon={icon}
        title={props.label}
        trailing={
          <Text color="text2" align="right" style={styles.value}>
            {selectedOption?.label}
          </Text>
        }
        hasChevron
      />
    </Select>
  );
}

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const { language, themeMode } = usePreferences();
  const { notificationsEnabled } = useCurrentUser();
  const setNotificationsEnabled = useSetNotificationsEnabled();
  const isPermissionDenied = useIsNotificationPermissionDenied();

  function changeNotifications(isEnabled: boolean): void {
    setNotificationsEnabled.mutate(isEnabled);
    if (isEnabled) {
      requestNotificationPermission(services).catch(console.error);
    }
  }

  return (
    <Section title={t('me.preferences')}>
      <RowGroup>
        <SelectRow
          icon="translate"
          label={t('me.language')}
          options={LANGUAGES.map(value => ({ value, label: t(`common.languages.${value}`) }))}
          value={language}
          onChange={value => updatePreferences({ language: value })}
        />
        <SelectRow
          icon="dark-mode"
          label={t('me.theme')}
          options={THEME_MODES.map(value => ({ value, label: t(`me.themeModes.${value}`) }))}
          value={themeMode}
          onChange={value => updatePreferences({ themeMode: value })}
        />
        <SwitchRow
          icon="notifications"
          title={t('me.notifications.title')}
          subtitle={t(isOnline ? 'me.notifications.description' : 'common.needsConnection')}
          value={setNotificationsEnabled.isPending ? setNotificationsEnabled.variables : notificationsEnabled}
          disabled={!isOnline || setNotificationsEnabled.isPending}
          onChange={changeNotifications}
        />
      </RowGroup>
      <ErrorNotice error={setNotificationsEnabled.error} />
      {notificationsEnabled && isPermissionDenied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message={t('me.notifications.permissionDenied')}
          actionLabel={t('common.openSettings')}
          onPress={() => services.adapters.localNotifications.openSettings().catch(console.error)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
