import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditChange, AuditEntry } from '../../../../data/queries/auditEntries';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../i18n/timeFormat';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing } from '../../../theme/tokens';
import { ACTION_TONES, formatAuditValue, SUBJECT_ICONS } from './appearance';

export function AuditEntryCard({ entry, now }: { entry: AuditEntry; now: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action, subjectType, subjectName, siteName } = entry;
  return (
    <Card style={styles.card}>
      <Row gap={COMPACT_SPACING} align="flex-start">
        <IconTile icon={SUBJECT_ICONS[subjectType]} tone={ACTION_TONES[action]} size={36} />
        <Column fill>
          <Text weight="600">{t(`audit.subjects.${subjectType}.${action}`)}</Text>
          {subjectName || siteName ? (
            <Text size="small" color="text2">
              {[subjectName, siteName].filter(Boolean).join(' · ')}
            </Text>
          ) : null}
          <Text size="small" color="text3">
            {t('audit.attribution', { name: entry.actorName, time: formatDateTime(t, entry.at, now) })}
          </Text>
        </Column>
      </Row>
      {entry.changes.length > 0 && (
        <Column gap={spacing.xs} style={styles.changes}>
          {entry.changes.map(change => (
            <ChangeRow key={change.field} action={action} change={change} />
          ))}
        </Column>
      )}
    </Card>
  );
}

function ChangeRow({ action, change }: { action: AuditEntry['action']; change: AuditChange }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const oldText = formatAuditValue(t, change.field, change.oldValue);
  const newText = formatAuditValue(t, change.field, change.newValue);
  const textByAction = { created: newText, updated: `${oldText} → ${newText}`, deleted: oldText };
  return (
    <Row align="flex-start">
      <Text size="small" color="text3" style={styles.label}>
        {t(`admin.fields.${change.field}`)}
      </Text>
      <Text size="small" weight="500" style={styles.value}>
        {change.isSecret ? t('audit.secret') : textByAction[action]}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { gap: spacing.sm, padding: COMPACT_SPACING },
  changes: {
    backgroundColor: theme.page,
    borderRadius: radius.field,
    paddingHorizontal: COMPACT_SPACING,
    paddingVertical: spacing.sm,
  },
  label: { flex: 2 },
  value: { flex: 3 },
}));
