import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { normalizeText } from '../../domain/text';
import { createThemedStyles } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
}

/** Six squares over one transparent input, so that paste and one-time-code autofill work. */
export function CodeInput({ label, value, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden justify="space-between">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.square,
              index === value.length && styles.current,
              index < value.length && styles.filled,
            ]}
          >
            <Text size="heading" weight="700" color="onPrimary" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        value={value}
        onChangeText={text => onChange(normalizeText(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  square: {
    alignItems: 'center',
    borderColor: theme.fieldBorder,
    borderRadius: radius.field,
    borderWidth: 1,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
  current: { borderColor: theme.tones.primary.text, borderWidth: 2 },
  filled: { backgroundColor: theme.tones.primary.graphic, borderWidth: 0 },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { color: 'transparent', inset: 0, opacity: 0.02, position: 'absolute' },
}));
