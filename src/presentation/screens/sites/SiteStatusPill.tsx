import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../data/api/types';
import { Pill } from '../../components/Pill';
import { SITE_STATUS_TONES } from './appearance';

export function SiteStatusPill({ status }: { status: Site['status'] }): ReactNode {
  const { t } = useTranslation();
  return <Pill hasDot tone={SITE_STATUS_TONES[status]} label={t(`sites.statuses.${status}`)} />;
}
