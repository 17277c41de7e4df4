import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { SiteDetail } from '../../../data/api/types';
import { useSession } from '../../../data/ServicesContext';
import { buildExampleRequest, getReportUrl } from './exampleRequest';

interface SetupSharing {
  hasFailed: boolean;
  shareSetup: (gatewayKey: string) => void;
}

/** Shares the URL, the site's codes and an example request as text. */
export function useShareSetup(site: SiteDetail): SetupSharing {
  const { t } = useTranslation();
  const serverUrl = useSession(state => state.serverUrl);
  const [hasFailed, setHasFailed] = useState(false);

  async function shareSetup(gatewayKey: string): Promise<void> {
    const codeLines = [
      ...site.points.map(point => `${point.code}: ${point.name}${point.unit && ` (${point.unit})`}`),
      ...site.devices.map(device => `${device.code}: ${device.name}`),
    ];
    const paragraphs = [
      t('gateway.http.shareTitle', { name: site.name }),
      `POST ${getReportUrl(serverUrl)}`,
      codeLines.join('\n'),
      buildExampleRequest(serverUrl, site, gatewayKey),
      t('gateway.http.exampleHint'),
    ];
    try {
      await Share.share({ message: paragraphs.filter(Boolean).join('\n\n') });
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return { hasFailed, shareSetup };
}
