import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  description,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap={spacing.xs} style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} shape="circle" />
      <Text role="heading" size="title" weight="600" align="center" style={styles.spaced}>
        {title}
      </Text>
      {description ? (
        <Text size="small" color="text2" align="center">
          {description}
        </Text>
      ) : null}
      {action && <Button {...action} variant="tinted" style={[styles.spaced, styles.action]} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  spaced: { marginTop: spacing.md },
  action: { minWidth: 120 },
});
