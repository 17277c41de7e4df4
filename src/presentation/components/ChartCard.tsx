import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_SPACING, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

export function ChartCard({
  title,
  legend,
  children,
}: PropsWithChildren<{ title: string; legend?: ReactNode }>): ReactNode {
  return (
    <Card style={styles.card}>
      <Row wrap gap={6} style={styles.header}>
        <Text role="heading" weight="600" style={styles.title}>
          {title}
        </Text>
        {legend}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: COMPACT_SPACING },
  header: { marginBottom: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
