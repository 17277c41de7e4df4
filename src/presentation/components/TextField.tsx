import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Row } from './Layout';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit, shown after the value. */
  suffix?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, suffix, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const theme = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          placeholderTextColor={theme.text3}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? <Text color="text3">{suffix}</Text> : null}
      </Row>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
