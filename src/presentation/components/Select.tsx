import { Picker } from '@react-native-picker/picker';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Opens the platform picker when `children` are tapped. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<SelectProps<Value>>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map(option => <Picker.Item key={option.value} {...option} />),
  };

  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable
          aria-label={label}
          aria-valuetext={getOptionLabel(options, value)}
          onPress={() => setIsWheelOpen(true)}
        >
          {children}
        </Touchable>
        {isWheelOpen && (
          <Sheet title={label} onClose={() => setIsWheelOpen(false)}>
            <Picker {...pickerProps} itemStyle={styles.wheelItem} />
            <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
          </Sheet>
        )}
      </>
    );
  }
  // The picker draws its own control, so a transparent one covers ours and receives the tap.
  return (
    <View style={styles.container}>
      <View aria-hidden>{children}</View>
      <View style={styles.overlay}>
        <Picker {...pickerProps} prompt={label} style={styles.picker} />
      </View>
    </View>
  );
}

function getOptionLabel<Value extends string>(options: readonly Option<Value>[], value: Value): string {
  return options.find(option => option.value === value)?.label ?? '';
}

/** A filter. Its first option is the unfiltered state, and any other highlights the pill. */
export function SelectPill<Value extends string>(props: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const isFiltering = props.value !== props.options[0]?.value;
  const color = isFiltering ? 'primary' : 'text2';
  const { text, tint } = theme.tones.primary;
  return (
    <Select {...props}>
      <Row gap={2} style={[styles.pill, isFiltering && { backgroundColor: tint, borderColor: text }]}>
        <Text size="small" color={color} numberOfLines={1} style={styles.pillLabel}>
          {getOptionLabel(props.options, props.value)}
        </Text>
        <Icon name="expand-more" size={18} color={color} />
      </Row>
    </Select>
  );
}

export function SelectField<Value extends string>({
  hint,
  error,
  ...props
}: SelectProps<Value> & FieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Select {...props}>
        <Row style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}>
          <Text style={styles.fieldLabel}>{getOptionLabel(props.options, props.value)}</Text>
          <Icon name="expand-more" color="text3" />
        </Row>
      </Select>
    </Field>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: { maxWidth: '100%' },
  overlay: { inset: 0, opacity: 0, position: 'absolute' },
  picker: { height: '100%', width: '100%' },
  wheelItem: { color: theme.text1 },
  pill: {
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    // With the margin, the touch target is 44 high.
    marginVertical: spacing.xs,
    minHeight: 36,
    paddingLeft: COMPACT_SPACING,
    paddingRight: spacing.sm,
  },
  pillLabel: { flexShrink: 1, maxWidth: 180 },
  fieldLabel: { flex: 1 },
}));
