import { useFocusEffect } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationCard } from '../components/notifications/NotificationCard';
import { NotificationPermissionBanner } from '../components/notifications/NotificationPermissionBanner';
import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/CardList';
import { EmptyState } from '../components/ui/EmptyState';
import { OfflineBanner } from '../components/ui/OfflineBanner';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { Skeleton } from '../components/ui/Skeleton';
import { TabHeader } from '../components/ui/TabHeader';
import { useStartReport } from '../hooks/drafts';
import { useMarkAllNotificationsRead, useNotificationList, useUnreadCount } from '../hooks/notifications';
import { openNotification } from '../navigation/notificationLinks';
import type { Notification } from '../types/api';
import { getPagedItems } from '../utils/pagination';

function getGroup(notification: Notification): 'today' | 'earlier' {
  return isToday(notification.createdAt) ? 'today' : 'earlier';
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationList();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const startReport = useStartReport();
  const notifications = getPagedItems(query.data);

  // The socket may be disconnected.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function renderNotification(notification: Notification, index: number): ReactElement {
    const card = <NotificationCard notification={notification} onPress={() => openNotification(notification)} />;
    const previousNotification = notifications[index - 1];
    if (previousNotification && getGroup(previousNotification) === getGroup(notification)) {
      return card;
    }
    const action = { label: t('notifications.markAllRead'), onPress: markAllRead.mutate };
    return (
      <Section
        label={t(`notifications.${getGroup(notification)}`)}
        action={index === 0 && unreadCount > 0 ? action : undefined}
      >
        {card}
      </Section>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('notifications.title')} />
      <OfflineBanner />
      <CardList
        items={notifications}
        query={query}
        renderItem={renderNotification}
        header={<NotificationPermissionBanner />}
        fallback={
          <QueryFallback query={query} skeleton={<Skeleton cards={['icon', 'icon', 'icon']} />}>
            <EmptyState
              icon="notifications"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            >
              <Button variant="secondary" icon="add" label={t('home.recordIncident')} onPress={startReport} />
            </EmptyState>
          </QueryFallback>
        }
      />
    </Screen>
  );
}
