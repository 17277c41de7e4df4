import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormTextField } from './TextField';

// The numeric keypads of iOS have no minus sign. Android's "numeric" is signed and decimal.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type FormNumberFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {
  /** Shows a keypad of digits only. */
  isPositiveInteger?: boolean;
};

export function FormNumberField<Values extends FieldValues, Output>({
  isPositiveInteger,
  ...props
}: FormNumberFieldProps<Values, Output>): ReactNode {
  return (
    <FormTextField
      {...props}
      autoCorrect={false}
      keyboardType={isPositiveInteger ? 'number-pad' : SIGNED_DECIMAL_KEYBOARD}
    />
  );
}
