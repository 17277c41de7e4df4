import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

const MIN_HEIGHT_WITH_BODY = 110;

/** Placeholder cards of the given `heights`, in the shape of the content that is loading. */
export function Skeleton({ heights = [76, 76, 76, 76, 76] }: { heights?: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={spacing.sm}>
      {heights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <Row gap={COMPACT_SPACING}>
            <View style={[styles.block, styles.tile]} />
            <Column fill gap={spacing.sm}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
          {height >= MIN_HEIGHT_WITH_BODY && <View style={[styles.block, styles.body]} />}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { gap: COMPACT_SPACING, overflow: 'hidden' },
  block: { backgroundColor: theme.border, borderRadius: radius.sm },
  tile: { borderRadius: radius.md, height: 40, width: 40 },
  title: { height: 14, width: '62%' },
  body: { flex: 1, opacity: 0.45 },
  subtitle: { height: 12, opacity: 0.6, width: '38%' },
}));
