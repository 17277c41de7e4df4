import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSites } from '../../../data/queries/sites';
import { SelectPill } from '../../components/Select';

interface SiteFilterPillProps {
  /** Undefined for all sites. */
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

export function SiteFilterPill({ siteId, onChange }: SiteFilterPillProps): ReactNode {
  const { t } = useTranslation();
  const siteOptions = useSites().data?.map(site => ({ value: site.id, label: site.name })) ?? [];
  return (
    <SelectPill
      label={t('alarms.siteFilter')}
      options={[{ value: 'all', label: t('alarms.allSites') }, ...siteOptions]}
      value={siteId ?? 'all'}
      onChange={value => onChange(value === 'all' ? undefined : value)}
    />
  );
}
