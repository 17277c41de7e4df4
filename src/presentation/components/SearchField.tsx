import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { COMPACT_SPACING, spacing } from '../theme/tokens';
import { Card } from './Card';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const fieldStyles = useFieldStyles();
  return (
    <Card style={styles.card}>
      <Icon name="search" color="text3" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.text3}
        autoCorrect={false}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton icon="cancel" color="text3" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 46,
    padding: 0,
    paddingLeft: COMPACT_SPACING,
  },
});
