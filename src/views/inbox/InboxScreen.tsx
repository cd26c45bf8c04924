import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Notification } from '../../api/schema.gen';
import { HomeHeader } from '../../components/home/HomeHeader';
import { NotificationRow } from '../../components/inbox/NotificationRow';
import { PushPermissionCard } from '../../components/inbox/PushPermissionCard';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  EmptyState,
  ErrorState,
  NextPageFooter,
  PullToRefresh,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useInbox } from '../../hooks/inbox/useInbox';
import { useInboxActions } from '../../hooks/inbox/useInboxActions';
import { usePushPermission } from '../../hooks/inbox/usePushPermission';
import { formatRelativeDay, getDayKey, type DayKey } from '../../utils/dates';

/** Puts each day before its first notification. */
function insertDays(notifications: Notification[], timeZone: string): (DayKey | Notification)[] {
  const days = notifications.map(({ createdAt }) => getDayKey(createdAt, timeZone));
  return notifications.flatMap((notification, index) => {
    const day = days[index];
    return day && day !== days[index - 1] ? [day, notification] : [notification];
  });
}

export function InboxScreen() {
  const navigation = useNavigation();
  const {
    notifications,
    unreadCount,
    isLoading,
    error,
    refreshData,
    fetchNextPage,
    isFetchingNextPage,
    hasNextPageFailed,
  } = useInbox();
  const { markRead, openSubject } = useInboxActions();
  const { permission } = usePushPermission();
  const dateContext = useDateContext();
  const rows = useMemo(
    () => insertDays(notifications, dateContext.timeZone),
    [notifications, dateContext.timeZone],
  );

  const openNotification = useCallback(
    (notification: Notification) => {
      if (!notification.read) markRead({ ids: [notification.id] });
      openSubject(notification);
    },
    [markRead, openSubject],
  );

  // Alerts that arrive after the newest one on screen stay unread.
  const markAllRead = () => markRead({ createdUntil: notifications[0]?.createdAt });

  function renderRow({ item: row, index }: { item: DayKey | Notification; index: number }) {
    if (typeof row !== 'string') {
      return <NotificationRow notification={row} onPress={openNotification} />;
    }
    const hasAction = index === 0 && unreadCount > 0;
    return (
      <SectionHeader
        title={formatRelativeDay(row, dateContext)}
        action={hasAction ? { label: 'Mark all as read', onPress: markAllRead } : undefined}
      />
    );
  }

  function renderContent() {
    if (isLoading) return <SkeletonRows rowCount={6} />;
    if (error) {
      return (
        <ErrorState
          title="Couldn’t load your inbox"
          message={getErrorMessage(error)}
          onRetry={refreshData}
        />
      );
    }
    return (
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={rows.length === 0 && styles.emptyList}
        refreshControl={<PullToRefresh onRefresh={refreshData} />}
        onEndReached={fetchNextPage}
        ListHeaderComponent={permission === 'undetermined' ? <PushPermissionCard /> : null}
        ListFooterComponent={
          <NextPageFooter
            isFetching={isFetchingNextPage}
            hasFailed={hasNextPageFailed}
            onRetry={fetchNextPage}
          />
        }
        ListEmptyComponent={
          <EmptyState
            inline
            drawing="inbox"
            title="No alerts yet"
            message="Assignments, reminders, comments and invitations will appear here."
            action={{
              label: 'Choose your alerts',
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <HomeHeader title="Inbox" />
      <SyncBanner />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyList: { flexGrow: 1 },
});
