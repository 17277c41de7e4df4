import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tokens';

export function DetailLine({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactNode {
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={16} color={tone} style={styles.icon} />
      <Text size="small" color={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
