import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: readonly IconButtonProps[];
}

export function Header({ title, subtitle, actions = [] }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstInStack = useNavigationState(state => state.routes[0].key === route.key);
  // Both sides are equally wide, which centres the title.
  const sideStyle = { width: MIN_TOUCH_SIZE * Math.max(1, actions.length) };
  return (
    <Row gap={spacing.xs} style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Row style={sideStyle}>
        {!isFirstInStack && (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
      </Row>
      <Column fill justify="center" style={styles.titles}>
        <Text role="heading" size="title" weight="600" align="center" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" color="text3" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={0} justify="flex-end" style={sideStyle}>
        {actions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  header: {
    backgroundColor: theme.card,
    borderBottomColor: theme.border,
    borderBottomWidth: 1,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  titles: { minHeight: 48 },
}));
