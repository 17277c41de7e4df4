import type { ComponentProps, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { brand } from '../theme/tokens';
import { ListRow } from './ListRow';

interface SwitchRowProps extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  const theme = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={brand.white}
          trackColor={{ false: theme.fieldBorder, true: theme.tones.primary.graphic }}
        />
      }
    />
  );
}
