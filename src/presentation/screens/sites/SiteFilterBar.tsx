import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/Layout';
import { SearchField } from '../../components/SearchField';
import { SelectPill } from '../../components/Select';
import { spacing } from '../../theme/tokens';
import { SITE_STATUSES, SITE_TYPES } from './appearance';
import type { SiteFilter } from './siteFilter';

interface SiteFilterBarProps {
  filter: SiteFilter;
  onChange: (filter: SiteFilter) => void;
}

export function SiteFilterBar({ filter, onChange }: SiteFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.xs}>
      <SearchField
        label={t('sites.search')}
        value={filter.search}
        onChange={search => onChange({ ...filter, search })}
      />
      <Row wrap>
        <SelectPill<SiteFilter['type']>
          label={t('sites.typeFilter')}
          options={[
            { value: 'all', label: t('sites.allTypes') },
            ...SITE_TYPES.map(value => ({ value, label: t(`sites.types.${value}`) })),
          ]}
          value={filter.type}
          onChange={type => onChange({ ...filter, type })}
        />
        <SelectPill<SiteFilter['status']>
          label={t('sites.statusFilter')}
          options={[
            { value: 'all', label: t('sites.anyStatus') },
            ...SITE_STATUSES.map(value => ({ value, label: t(`sites.statuses.${value}`) })),
          ]}
          value={filter.status}
          onChange={status => onChange({ ...filter, status })}
        />
      </Row>
    </Column>
  );
}
