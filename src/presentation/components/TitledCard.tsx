import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_SPACING } from '../theme/tokens';
import { Card } from './Card';
import { CardHeading, type CardHeadingProps } from './CardHeading';

/** A card that starts with an icon tile, a title and a subtitle. */
export function TitledCard({ children, ...headingProps }: PropsWithChildren<CardHeadingProps>): ReactNode {
  return (
    <Card style={styles.card}>
      <CardHeading {...headingProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: COMPACT_SPACING },
});
