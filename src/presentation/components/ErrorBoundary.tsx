import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../data/ServicesContext';
import { createThemedStyles } from '../theme/ThemeContext';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { queryClient } = useServices();
  function restartScreens(): void {
    // Cached data may be the cause. The upload queue and the track recorder are separate from it.
    queryClient.resetQueries();
    onRestart();
  }
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
        action={{ label: t('common.crash.restart'), onPress: restartScreens }}
      />
    </View>
  );
}

/** Replaces screens that threw while rendering with a way to start them again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createThemedStyles(theme => ({
  screen: { backgroundColor: theme.page, flex: 1 },
}));
