import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { Tone } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import type { Notification } from '../../types/api';
import type { IconName } from '../../types/iconName';
import { matchIcons } from '../../utils/matches';
import { countDaysUntil } from '../../utils/timestamps';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

interface NotificationContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function describeNotification(
  { type, matchReason, caseNumber, expiresAt }: Notification,
  t: TFunction,
): NotificationContent {
  // U+2060 (word joiner) keeps the case number on one line.
  const values = { caseNumber: caseNumber?.replace('-', '-\u2060') };
  switch (type) {
    case 'match': {
      const reason = matchReason ?? 'proximity';
      return {
        icon: matchIcons[reason],
        tone: 'primary',
        title: t(`notifications.${reason}.title`),
        message: t(`notifications.${reason}.message`, values),
      };
    }
    case 'witness_offer':
      return {
        icon: 'eye',
        tone: 'success',
        title: t('notifications.offer.title'),
        message: t('notifications.offer.message', values),
      };
    case 'contact_request': {
      const count = expiresAt ? countDaysUntil(expiresAt) : 0;
      return {
        icon: 'chatbubbles',
        tone: 'warning',
        title: t('notifications.request.title'),
        message: count > 0 ? t('notifications.request.message', { count }) : t('notifications.request.closedMessage'),
      };
    }
    case 'contact_accepted':
      return {
        icon: 'checkmark-circle',
        tone: 'success',
        title: t('notifications.accepted.title'),
        message: t('notifications.accepted.message'),
      };
  }
}

interface NotificationCardProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useTimeFormatter();
  const { icon, tone, title, message } = describeNotification(notification, t);
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <View style={styles.age}>
            <Text variant="caption" color="textSecondary">
              {formatAge(notification.createdAt)}
            </Text>
            {!notification.read && <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />}
          </View>
        </View>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  title: { flex: 1, minWidth: '65%' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  age: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.primary },
}));
