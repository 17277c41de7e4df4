import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { COMPACT_SPACING, spacing, type Tone } from '../../../theme/tokens';

interface SummaryCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  pills: ReactNode;
  /** A detail without text is left out. */
  details: readonly { icon: IconName; text: string | null }[];
}

/** The card at the top of a site's or user's page. */
export function SummaryCard({ icon, tone, title, pills, details }: SummaryCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap={COMPACT_SPACING} style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={52} />
        <Column fill gap={spacing.xs}>
          <Text size="title" weight="600">
            {title}
          </Text>
          <Row wrap>{pills}</Row>
        </Column>
      </Row>
      {details
        .filter(detail => detail.text)
        .map(detail => (
          <Row key={detail.icon} align="flex-start">
            <Icon name={detail.icon} size={18} color="text3" />
            <Text selectable size="small" color="text2" style={styles.detail}>
              {detail.text}
            </Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { marginBottom: spacing.xs },
  detail: { flex: 1 },
});
