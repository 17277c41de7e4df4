import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap={spacing.sm} style={styles.section}>
      <Row>
        <Text role="heading" weight="700" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  title: { flex: 1 },
});
