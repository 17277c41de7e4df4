import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ChartCard } from '../../components/ChartCard';
import { FractionBar } from '../../components/FractionBar';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing, type Tone } from '../../theme/tokens';

interface RankingEntry {
  id: string;
  label: string;
  count: number;
  tone?: Tone;
  onPress: () => void;
}

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 20;

/** Horizontal bars, scaled to the largest count. Renders nothing without entries. */
export function RankingCard({
  title,
  entries,
}: {
  title: string;
  entries: readonly RankingEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  if (entries.length === 0) {
    return null;
  }
  const maxCount = Math.max(...entries.map(entry => entry.count));
  return (
    <ChartCard title={title}>
      {entries.slice(0, visibleCount).map(({ id, label, count, tone, onPress }) => (
        <Touchable
          key={id}
          aria-label={t('analysis.bar', { label, count })}
          onPress={onPress}
          style={styles.entry}
        >
          <Row>
            <Text size="small" color="text2" numberOfLines={2} style={styles.label}>
              {label}
            </Text>
            <Text size="small" weight="700">
              {count}
            </Text>
          </Row>
          <FractionBar fraction={count / maxCount} tone={tone} />
        </Touchable>
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t('analysis.showMore')}
          onPress={() => setVisibleCount(visibleCount + ENTRY_COUNT_STEP)}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  label: { flex: 1 },
});
