import type { NotificationKind } from '../../api/generated';
import type { Tone } from '../../styles/tones';
import type { IconName } from '../common/Icon';

export const NOTIFICATION_ICONS: Record<
  NotificationKind,
  { icon: IconName; tone: Tone }
> = {
  run_cancelled: { icon: 'calendar-remove-outline', tone: 'error' },
  run_changed: { icon: 'calendar-edit', tone: 'warning' },
  run_reminder: { icon: 'alarm', tone: 'accent' },
  run_joined: { icon: 'run', tone: 'accent' },
  run_comment: { icon: 'comment-outline', tone: 'accent' },
  waitlist_promoted: { icon: 'check-circle-outline', tone: 'success' },
  removed_from_run: { icon: 'account-remove-outline', tone: 'error' },
  organiser_assigned: { icon: 'flag-outline', tone: 'accent' },
  organiser_replaced: { icon: 'account-switch-outline', tone: 'neutral' },
  group_run_planned: { icon: 'calendar-plus', tone: 'accent' },
  membership_requested: { icon: 'account-clock-outline', tone: 'accent' },
  membership_approved: { icon: 'account-group-outline', tone: 'success' },
  membership_rejected: { icon: 'account-group-outline', tone: 'neutral' },
  removed_from_group: { icon: 'account-remove-outline', tone: 'error' },
  admin_granted: { icon: 'shield-account-outline', tone: 'accent' },
  group_deleted: { icon: 'account-group-outline', tone: 'error' },
  new_follower: { icon: 'account-plus-outline', tone: 'accent' },
  message_received: { icon: 'chat-outline', tone: 'accent' },
  manager_added: { icon: 'shield-account-outline', tone: 'accent' },
  verification_approved: { icon: 'check-decagram-outline', tone: 'success' },
  verification_rejected: { icon: 'alert-decagram-outline', tone: 'warning' },
  content_removed: { icon: 'shield-alert-outline', tone: 'error' },
};
