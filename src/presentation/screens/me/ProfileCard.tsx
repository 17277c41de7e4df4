import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '../../../data/api/types';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { brand, radius, spacing } from '../../theme/tokens';

/** "LW" for "Li Wei", and the family name for "李伟". */
function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={spacing.md}>
        <View aria-hidden style={styles.avatar}>
          <Text size="display" weight="600" allowFontScaling={false} style={styles.initials}>
            {getInitials(user.name)}
          </Text>
        </View>
        <Column fill gap={2}>
          <Row wrap>
            <Text size="heading" weight="700" style={styles.name}>
              {user.name}
            </Text>
            <Pill tone="primary" label={t(`common.roles.${user.role}`)} />
          </Row>
          {[user.email, user.phone].filter(Boolean).map(contact => (
            <Text key={contact} selectable size="small" color="text2">
              {contact}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    backgroundColor: brand.blue,
    borderRadius: radius.pill,
    height: 80,
    justifyContent: 'center',
    width: 80,
  },
  initials: { color: brand.white },
  name: { flexShrink: 1 },
});
