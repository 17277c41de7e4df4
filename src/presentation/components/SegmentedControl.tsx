import type { ReactNode } from 'react';

import { createThemedStyles } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { Row } from './Layout';
import type { Option } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" gap={0} align="stretch" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text size="small" weight="500" align="center" color={isSelected ? 'onPrimary' : 'text2'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  control: {
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderRadius: radius.md,
    borderWidth: 1,
    padding: spacing.xs,
  },
  segment: {
    borderRadius: radius.md - spacing.xs,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: theme.tones.primary.graphic },
}));
