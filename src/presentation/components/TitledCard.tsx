import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_SPACING, type Tone } from '../theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TitledCardProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** A card that starts with an icon tile, a title and a subtitle. */
export function TitledCard({ icon, tone, title, subtitle, trailing, children }: TitledCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap={COMPACT_SPACING}>
        <IconTile icon={icon} tone={tone} />
        <Column fill>
          <Text weight="600">{title}</Text>
          <Text size="small" color="text3">
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: COMPACT_SPACING },
});
