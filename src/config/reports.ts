import type {
  ReportDecision,
  ReportReason,
  ReportTargetType,
} from '../api/generated';
import type { IconName } from '../components/common/Icon';
import type { Tone } from '../styles/tones';

interface ReportTargetInfo {
  /** Completes "Report …" and "Remove …". */
  noun: string;
  label: string;
  icon: IconName;
}

export const REPORT_TARGETS: Record<ReportTargetType, ReportTargetInfo> = {
  user: { noun: 'profile', label: 'Profile', icon: 'account-outline' },
  organisation: {
    noun: 'organisation',
    label: 'Organisation',
    icon: 'shield-star-outline',
  },
  group: { noun: 'group', label: 'Group', icon: 'account-group-outline' },
  run: { noun: 'run', label: 'Run', icon: 'run' },
  route: { noun: 'route', label: 'Route', icon: 'map-outline' },
  comment: { noun: 'comment', label: 'Comment', icon: 'comment-outline' },
  post: { noun: 'post', label: 'Post', icon: 'newspaper-variant-outline' },
  message: { noun: 'message', label: 'Message', icon: 'chat-outline' },
  classified_ad: { noun: 'ad', label: 'Classified ad', icon: 'tag-outline' },
};

interface ReportReasonInfo {
  label: string;
  description: string;
}

export const REPORT_REASONS: Record<ReportReason, ReportReasonInfo> = {
  spam: {
    label: 'Spam or scam',
    description: 'Unwanted advertising, or asking for money',
  },
  harassment: {
    label: 'Harassment or hate',
    description: 'Insults, threats or unwanted attention',
  },
  inappropriate: {
    label: 'Inappropriate content',
    description: 'Sexual, violent or shocking',
  },
  unsafe: {
    label: 'Unsafe',
    description: 'It could put runners in danger',
  },
  impersonation: {
    label: 'Fake or misleading',
    description: 'It isn’t who or what it claims to be',
  },
  other: { label: 'Something else', description: 'Tell us in your own words' },
};

export const REPORT_DECISIONS: Record<
  ReportDecision,
  { label: string; tone: Tone }
> = {
  dismiss: { label: 'Report dismissed', tone: 'neutral' },
  remove_content: { label: 'Content removed', tone: 'warning' },
  suspend_user: { label: 'User suspended', tone: 'error' },
};
