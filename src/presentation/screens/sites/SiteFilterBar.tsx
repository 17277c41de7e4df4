import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout';
import { SearchField } from '../../components/SearchField';
import { SelectPill } from '../../components/Select';
import { spacing } from '../../theme/tokens';
import { SITE_STATUSES, SITE_TYPES } from './appearance';
import { INSPECTION_FILTERS, type SiteFilter } from './siteFilter';

interface SiteFilterBarProps {
  filter: SiteFilter;
  hasInspectionFilter: boolean;
  onChange: (filter: SiteFilter) => void;
}

export function SiteFilterBar({ filter, hasInspectionFilter, onChange }: SiteFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.xs}>
      <SearchField
        label={t('sites.search')}
        value={filter.search}
        onChange={search => onChange({ ...filter, search })}
      />
      <Row wrap style={styles.pills}>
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
        {hasInspectionFilter && (
          <SelectPill<SiteFilter['inspection']>
            label={t('sites.inspection.filter')}
            options={(['all', ...INSPECTION_FILTERS] as const).map(value => ({
              value,
              label: t(`sites.inspection.filters.${value}`),
            }))}
            value={filter.inspection}
            onChange={inspection => onChange({ ...filter, inspection })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pills: { rowGap: 0 },
});
