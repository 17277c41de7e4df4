import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { createThemedStyles } from '../theme/ThemeContext';
import { COMPACT_SPACING, spacing } from '../theme/tokens';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends PropsWithChildren<HeaderProps> {
  /** When the data on screen was fetched, for the offline banner. */
  dataUpdatedAt?: number;
  /** Actions pinned below the content. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen. The tab bar below it covers the bottom inset. */
export function Screen({ dataUpdatedAt, footer, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    // Android 15 draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...headerProps} />
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollBodyProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  gap?: number;
}

export function ScrollBody({ onRefresh, gap = spacing.sm, children }: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
});

const useStyles = createThemedStyles(theme => ({
  screen: { backgroundColor: theme.page, flex: 1 },
  body: { flex: 1 },
  footer: {
    backgroundColor: theme.card,
    borderTopColor: theme.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: COMPACT_SPACING,
  },
}));
