import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { COMPACT_SPACING, spacing, type Tone } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string | null;
  /** A pill, switch or value, shown before the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <Row gap={COMPACT_SPACING} style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Column fill>
        <Text weight="500">{title}</Text>
        {subtitle ? (
          <Text size="small" color="text3">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="text3" style={styles.chevron} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A card of ListRows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: { minHeight: 56, paddingHorizontal: spacing.md, paddingVertical: 10 },
  chevron: { marginHorizontal: -6 },
  group: { padding: 0 },
  divider: { backgroundColor: theme.border, height: 1, marginLeft: 64, opacity: 0.6 },
}));
