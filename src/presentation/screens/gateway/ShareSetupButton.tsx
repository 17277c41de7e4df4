import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { SiteDetail } from '../../../data/api/types';
import { useSession } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { buildExampleRequest, getReportUrl, KEY_PLACEHOLDER } from './exampleRequest';

interface ShareSetupButtonProps {
  site: SiteDetail;
  /** Only known directly after its creation. */
  gatewayKey?: string;
}

/** Shares the URL, the site's codes and an example request as text. */
export function ShareSetupButton({ site, gatewayKey }: ShareSetupButtonProps): ReactNode {
  const { t } = useTranslation();
  const serverUrl = useSession(state => state.serverUrl);
  const [hasFailed, setHasFailed] = useState(false);

  async function shareSetup(): Promise<void> {
    const codeLines = [
      ...site.points.map(point => `${point.code}: ${point.name}${point.unit && ` (${point.unit})`}`),
      ...site.devices.map(device => `${device.code}: ${device.name}`),
    ];
    const paragraphs = [
      t('gateway.http.shareTitle', { name: site.name }),
      `POST ${getReportUrl(serverUrl)}`,
      codeLines.join('\n'),
      buildExampleRequest(serverUrl, site, gatewayKey ?? KEY_PLACEHOLDER),
      t('gateway.http.exampleHint'),
    ];
    try {
      await Share.share({ message: paragraphs.filter(Boolean).join('\n\n') });
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      {hasFailed && <Notice tone="danger" message={t('gateway.http.shareFailed')} />}
      <Button
        icon="share"
        variant="tinted"
        size={gatewayKey ? 'large' : 'regular'}
        label={t(gatewayKey ? 'gateway.key.share' : 'gateway.http.share')}
        onPress={shareSetup}
      />
    </>
  );
}
