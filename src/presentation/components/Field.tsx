import type { PropsWithChildren, ReactNode } from 'react';

import { createThemedStyles } from '../theme/ThemeContext';
import { COMPACT_SPACING, FONT_FAMILY, radius, spacing, typeScale } from '../theme/tokens';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above any form control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const note = error ?? hint;
  return (
    <Column gap={spacing.xs + 2}>
      <Text weight="600">{label}</Text>
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} size="small" color={error ? 'danger' : 'text3'}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(theme => ({
  box: {
    backgroundColor: theme.card,
    borderColor: theme.fieldBorder,
    borderRadius: radius.field,
    borderWidth: 1,
    minHeight: 48,
    paddingHorizontal: COMPACT_SPACING,
  },
  focused: {
    borderColor: theme.tones.primary.text,
    boxShadow: `0px 0px 0px 1px ${theme.tones.primary.text}`,
  },
  invalid: {
    borderColor: theme.tones.danger.graphic,
    boxShadow: `0px 0px 0px 1px ${theme.tones.danger.graphic}`,
  },
  readOnly: { backgroundColor: theme.page, borderColor: theme.border },
  input: {
    color: theme.text1,
    flex: 1,
    fontFamily: FONT_FAMILY,
    fontSize: typeScale.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: COMPACT_SPACING,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
