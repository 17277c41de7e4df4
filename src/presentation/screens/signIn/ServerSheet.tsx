import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useSession } from '../../../data/ServicesContext';
import { parseServerUrl } from '../../../domain/serverUrl';
import { ConfirmSheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';

export function ServerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { config } = useServices();
  const currentUrl = useSession(state => state.serverUrl);
  const setServerUrl = useSession(state => state.setServerUrl);
  const [text, setText] = useState(currentUrl);
  const [isInvalid, setIsInvalid] = useState(false);

  async function saveServerUrl(): Promise<void> {
    const serverUrl = parseServerUrl(text, config.allowsHttp);
    setIsInvalid(serverUrl === null);
    if (serverUrl !== null) {
      await setServerUrl(serverUrl);
      onClose();
    }
  }

  return (
    <ConfirmSheet
      icon="dns"
      title={t('signIn.server')}
      description={t('signIn.serverDescription')}
      confirmLabel={t('common.save')}
      isDismissible={text === currentUrl}
      onConfirm={saveServerUrl}
      onClose={onClose}
    >
      <TextField
        label={t('signIn.serverAddress')}
        error={isInvalid ? t('signIn.invalidServer') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveServerUrl}
      />
    </ConfirmSheet>
  );
}
