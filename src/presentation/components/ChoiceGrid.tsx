import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing } from '../theme/tokens';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { Option } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> extends Option<Value> {
  icon: IconName;
}

interface ChoiceGridProps<Value extends string> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  columnCount?: 2 | 3 | 4;
}

// Each is narrow enough to leave room for the gaps; the cells then grow to fill their row.
const CELL_BASIS = { 2: '40%', 3: '28%', 4: '20%' } as const;
// Above this, a word is wider than a cell of three or four columns.
const MAX_NARROW_CELL_FONT_SCALE = 1.15;

/** A single choice among a few options, each a tile with an icon. */
export function ChoiceGrid<Value extends string>({
  options,
  value,
  onChange,
  columnCount = 3,
  ...fieldProps
}: ChoiceGridProps<Value>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = CELL_BASIS[fontScale > MAX_NARROW_CELL_FONT_SCALE ? 2 : columnCount];
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} align="stretch" wrap>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'text2';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.cell, { flexBasis }, isSelected && styles.selected]}
            >
              <Icon name={option.icon} color={color} />
              <Text size="small" weight={isSelected ? '600' : '500'} align="center" color={color}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

interface FormChoiceGridProps<Values extends FieldValues, Output>
  extends Omit<ChoiceGridProps<string>, 'value' | 'onChange' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A ChoiceGrid bound to a react-hook-form field. */
export function FormChoiceGrid<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormChoiceGridProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGrid {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

const useStyles = createThemedStyles(theme => ({
  cell: {
    alignItems: 'center',
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderRadius: radius.md,
    borderWidth: 2,
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: COMPACT_SPACING,
  },
  selected: { backgroundColor: theme.tones.primary.tint, borderColor: theme.tones.primary.text },
}));
