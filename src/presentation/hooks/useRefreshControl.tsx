import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

/** The spinner shows only for a refresh that the user pulled, not for background refetches. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const theme = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        refresh().finally(() => setIsRefreshing(false));
      }}
      colors={[theme.tones.primary.text]}
      progressBackgroundColor={theme.card}
      tintColor={theme.text3}
    />
  );
}
