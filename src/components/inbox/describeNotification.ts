import type { ItemStatus, Notification, NotificationKind } from '../../api/schema.gen';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

interface KindAppearance {
  icon: IconName;
  color: ColorName;
  /** The kind's name in the notification settings. */
  label: string;
  description: string;
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindAppearance> = {
  assigned: {
    icon: 'person-add',
    color: 'accent',
    label: 'Assignments',
    description: 'Someone assigns a Tak to you',
  },
  reminder: {
    icon: 'alarm',
    color: 'warning',
    label: 'Reminders',
    description: 'A reminder falls due',
  },
  actioned: {
    icon: 'checkmark',
    color: 'success',
    label: 'Status changes',
    description: 'Your Tak is completed, reopened or read',
  },
  commented: {
    icon: 'chatbubble',
    color: 'event',
    label: 'Comments',
    description: 'Someone comments on your Tak',
  },
  mentioned: {
    icon: 'at',
    color: 'note',
    label: 'Mentions',
    description: 'Someone mentions you in a comment',
  },
  rescheduled: {
    icon: 'calendar',
    color: 'warning',
    label: 'Date changes',
    description: 'Your Tak moves to another date',
  },
  invited: {
    icon: 'mail',
    color: 'accent',
    label: 'Invitations',
    description: 'Someone invites you to a project',
  },
};

const STATUS_PHRASES: Record<ItemStatus, string> = {
  completed: 'completed',
  open: 'reopened',
  read: 'read',
  unread: 'marked as unread',
};

/** Returns what happened and what it happened to: "Luis completed", "Book the hall". */
export function describeNotification(notification: Notification) {
  const { kind, status = 'completed', itemTitle, projectName } = notification;
  const actor = notification.actorName ?? 'Someone';
  const events: Record<NotificationKind, string> = {
    assigned: `${actor} assigned you`,
    reminder: 'Reminder',
    actioned: `${actor} ${STATUS_PHRASES[status]}`,
    commented: `${actor} commented on`,
    mentioned: `${actor} mentioned you in`,
    rescheduled: `${actor} rescheduled`,
    invited: `${actor} invited you to`,
  };
  return { event: events[kind], subject: itemTitle ?? projectName };
}
