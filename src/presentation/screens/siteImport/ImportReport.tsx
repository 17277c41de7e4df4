import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportSummary } from '../../../data/queries/siteImports';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { COMPACT_SPACING, spacing } from '../../theme/tokens';
import { SITE_TYPE_ICONS } from '../sites/appearance';
import { describeSiteContents } from './describeSiteContents';

const COUNT_KEYS = ['siteCounts', 'deviceCounts', 'pointCounts'] as const;
const OUTCOMES = ['created', 'updated', 'unchanged'] as const;
const OUTCOME_COLORS = { created: 'success', updated: 'warning', unchanged: 'text1' } as const;

export function hasChanges(summary: ImportSummary): boolean {
  return COUNT_KEYS.some(key => summary[key].created + summary[key].updated > 0);
}

export function ImportCounts({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.counts}>
      <Row aria-hidden>
        <Column fill />
        {OUTCOMES.map(outcome => (
          <Text key={outcome} size="caption" color="text3" align="right" style={styles.cell}>
            {t(`siteImport.outcomes.${outcome}`)}
          </Text>
        ))}
      </Row>
      {COUNT_KEYS.map(key => (
        <Row
          key={key}
          accessible
          aria-label={t('siteImport.countsLabel', { label: t(`siteImport.${key}`), ...summary[key] })}
        >
          <Text weight="500" style={styles.cell}>
            {t(`siteImport.${key}`)}
          </Text>
          {OUTCOMES.map(outcome => (
            <Text
              key={outcome}
              size="title"
              weight="700"
              color={summary[key][outcome] > 0 ? OUTCOME_COLORS[outcome] : 'text3'}
              align="right"
              style={styles.cell}
            >
              {summary[key][outcome]}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

function TruncationNote({ listedCount, totalCount }: { listedCount: number; totalCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    totalCount > listedCount && (
      <Text size="small" color="text3" align="center">
        {t('siteImport.truncated', { listedCount, totalCount })}
      </Text>
    )
  );
}

function ErrorList({ summary: { errors, errorCount } }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="danger" message={t('siteImport.errorCount', { count: errorCount })} />
      <RowGroup>
        {errors.map(({ row, column, message }, index) => (
          <ListRow
            key={index}
            icon="error-outline"
            tone="danger"
            title={t('siteImport.cell', { row, column })}
            subtitle={message}
          />
        ))}
      </RowGroup>
      <TruncationNote listedCount={errors.length} totalCount={errorCount} />
    </>
  );
}

function ChangeList({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  const { created, updated, unchanged } = summary.siteCounts;
  return (
    <>
      <Notice tone="success" message={t(hasChanges(summary) ? 'siteImport.ready' : 'siteImport.upToDate')} />
      <ImportCounts summary={summary} />
      {summary.changes.length > 0 && (
        <Section title={t('siteImport.changes')}>
          <RowGroup>
            {summary.changes.map((change, index) => (
              <ListRow
                key={index}
                icon="edit"
                tone="warning"
                title={change.subject}
                subtitle={t('siteImport.change', {
                  ...change,
                  oldValue: change.oldValue || t('siteImport.blank'),
                })}
              />
            ))}
          </RowGroup>
          <TruncationNote listedCount={summary.changes.length} totalCount={summary.changeCount} />
        </Section>
      )}
      <Section title={t('siteImport.sitesInFile')}>
        <RowGroup>
          {summary.sites.map(site => (
            <ListRow
              key={site.name}
              icon={SITE_TYPE_ICONS[site.type]}
              title={site.name}
              subtitle={describeSiteContents(t, site.deviceCount, site.pointCount)}
              trailing={
                <Pill
                  tone={site.isNew ? 'success' : 'neutral'}
                  label={t(site.isNew ? 'siteImport.outcomes.created' : 'siteImport.existing')}
                />
              }
            />
          ))}
        </RowGroup>
        <TruncationNote listedCount={summary.sites.length} totalCount={created + updated + unchanged} />
      </Section>
    </>
  );
}

/** The result of a dry run: its errors, or what an import would write. */
export function ImportReport({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.sm}>
      {summary.ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t('siteImport.ignoredColumns', { headers: summary.ignoredColumns.join(', ') })}
        />
      )}
      {summary.errorCount > 0 ? <ErrorList summary={summary} /> : <ChangeList summary={summary} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  counts: { gap: spacing.sm, paddingVertical: COMPACT_SPACING },
  cell: { flex: 1 },
});
