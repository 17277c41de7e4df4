import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { ALARM_LEVEL_TONES } from '../screens/alarms/appearance';
import { useNotificationStore } from '../stores/notificationStore';
import { brand, COMPACT_SPACING, darkTheme, MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { type NotificationSummary, summarizeMessages } from './summary';

const DISPLAY_DURATION_MS = 8_000;

function hideBanner(): void {
  useNotificationStore.setState({ bannerMessages: [] });
}

function BannerCard({ title, body, level, target }: NotificationSummary): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const color = darkTheme.tones[level ? ALARM_LEVEL_TONES[level] : 'primary'].text;
  const label = `${title}, ${body}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
    const timer = setTimeout(hideBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return (
    <Row gap={0} style={[styles.card, { top: insets.top + spacing.sm }]}>
      <Touchable
        role="link"
        aria-label={label}
        onPress={() => useNotificationStore.setState({ bannerMessages: [], pendingTarget: target })}
        style={styles.link}
      >
        <View style={[styles.ring, { borderColor: color }]}>
          <Icon name={level ? 'notifications-active' : 'mail'} size={20} style={{ color }} />
        </View>
        <Column fill>
          <Text weight="600" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text size="small" numberOfLines={2} style={styles.secondary}>
            {body}
          </Text>
        </Column>
      </Touchable>
      <Touchable aria-label={t('messages.notification.dismiss')} onPress={hideBanner} style={styles.dismiss}>
        <Icon name="close" size={20} style={styles.secondary} />
      </Touchable>
    </Row>
  );
}

export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const messages = useNotificationStore(state => state.bannerMessages);
  return messages.length > 0 && <BannerCard {...summarizeMessages(t, messages)} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: brand.navy,
    borderColor: brand.translucentWhite,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: '0px 6px 20px rgba(0, 0, 0, 0.3)',
    left: COMPACT_SPACING,
    position: 'absolute',
    right: COMPACT_SPACING,
  },
  link: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: COMPACT_SPACING,
    paddingLeft: COMPACT_SPACING,
    paddingVertical: COMPACT_SPACING,
  },
  ring: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  title: { color: darkTheme.text1 },
  secondary: { color: darkTheme.text2 },
  dismiss: { alignItems: 'center', alignSelf: 'stretch', justifyContent: 'center', width: MIN_TOUCH_SIZE },
});
