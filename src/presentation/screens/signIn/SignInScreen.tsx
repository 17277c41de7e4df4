import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { CodeStep } from './CodeStep';
import { IdentifierStep } from './IdentifierStep';
import { SignInFooter } from './SignInFooter';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [identifier, setIdentifier] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useBackHandler(isCodeSent, () => setIsCodeSent(false));
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <Column align="center" justify="center" style={styles.brand}>
          {/* The code step opens the keyboard at once, and its input and errors must fit above it. */}
          <Logo size={isCodeSent ? 48 : 72} />
          {!isCodeSent && (
            <>
              <Text size="heading" weight="700" style={styles.appName}>
                {t('common.appName')}
              </Text>
              <Text size="small" color="text3" align="center">
                {t('signIn.tagline')}
              </Text>
            </>
          )}
        </Column>
        {isCodeSent ? (
          <CodeStep identifier={identifier} onChangeIdentifier={() => setIsCodeSent(false)} />
        ) : (
          <IdentifierStep
            defaultIdentifier={identifier}
            onCodeSent={sentIdentifier => {
              setIdentifier(sentIdentifier);
              setIsCodeSent(true);
            }}
          />
        )}
        <SignInFooter />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(theme => ({
  screen: { backgroundColor: theme.card, flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  brand: { flexGrow: 1, paddingTop: spacing.lg },
  appName: { marginTop: spacing.sm },
}));
