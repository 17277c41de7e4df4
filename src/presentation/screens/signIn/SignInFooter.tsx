import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSupportContacts } from '../../../data/queries/settings';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useContactLinks } from '../../hooks/useContactLinks';
import { updatePreferences, usePreferences } from '../../stores/preferencesStore';
import { ServerSheet } from './ServerSheet';

export function SignInFooter(): ReactNode {
  const { t } = useTranslation();
  const otherLanguage = usePreferences(state => (state.language === 'zh' ? 'en' : 'zh'));
  const { supportPhone, supportEmail } = useSupportContacts().data ?? {};
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const { callPhoneNumber, composeMail, failedContact } = useContactLinks();
  return (
    <Column align="center" justify="flex-end" style={styles.footer}>
      <Row wrap justify="center">
        {supportPhone ? (
          <Button
            variant="text"
            icon="call"
            label={t('me.support.call')}
            onPress={() => callPhoneNumber(supportPhone)}
          />
        ) : null}
        {supportEmail ? (
          <Button
            variant="text"
            icon="mail-outline"
            label={t('me.support.mail')}
            onPress={() => composeMail(supportEmail)}
          />
        ) : null}
      </Row>
      {failedContact && (
        <Text selectable size="small" color="warning" align="center">
          {t('me.support.noApp', { contact: failedContact })}
        </Text>
      )}
      <Row wrap justify="center">
        <Button
          variant="text"
          icon="translate"
          label={t(`common.languages.${otherLanguage}`)}
          onPress={() => updatePreferences({ language: otherLanguage })}
        />
        <Button
          variant="text"
          icon="dns"
          label={t('signIn.server')}
          onPress={() => setIsServerSheetOpen(true)}
        />
      </Row>
      {isServerSheetOpen && <ServerSheet onClose={() => setIsServerSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 2 },
});
