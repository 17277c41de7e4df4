import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing } from '../../theme/tokens';

interface CodeBlockProps {
  label: string;
  text: string;
}

/** Selectable monospaced text under a label. One line wraps. Several lines scroll sideways, which keeps their indentation. */
export function CodeBlock({ label, text }: CodeBlockProps): ReactNode {
  const styles = useStyles();
  const code = (
    <Text selectable size="small" style={styles.code}>
      {text}
    </Text>
  );
  return (
    <Column gap={spacing.xs}>
      <Text size="small" weight="500" color="text2">
        {label}
      </Text>
      <Column style={styles.block}>
        {text.includes('\n') ? <ScrollView horizontal>{code}</ScrollView> : code}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(theme => ({
  block: { backgroundColor: theme.page, borderRadius: radius.field },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), padding: COMPACT_SPACING },
}));
