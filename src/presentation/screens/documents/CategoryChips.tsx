import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Option } from '../../components/Select';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/ThemeContext';
import { COMPACT_SPACING, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';

interface CategoryChipsProps {
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

export function CategoryChips({ options, value, onChange }: CategoryChipsProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <Text size="small" weight="500" color={isSelected ? 'onPrimary' : 'text2'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(theme => ({
  scroller: { marginHorizontal: -spacing.md },
  chips: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  chip: {
    alignItems: 'center',
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: COMPACT_SPACING,
  },
  selected: { backgroundColor: theme.tones.primary.graphic, borderColor: theme.tones.primary.graphic },
}));
