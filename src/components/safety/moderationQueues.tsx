import {
  useReportPagesInfiniteQuery,
  useVerificationPagesInfiniteQuery,
  type QueueFilter,
} from '../../api/safetyPages';
import { EmptyView } from '../common/EmptyView';
import { PaginatedList } from '../common/PaginatedList';
import { QueueItemSkeleton } from './QueueItemSkeleton';
import { ReportListItem } from './ReportListItem';
import { VerificationListItem } from './VerificationListItem';

export type QueueName = 'reports' | 'verifications';

const NO_DECISIONS = {
  icon: 'history',
  title: 'No decisions yet',
  message: 'Each decision appears here, with who made it and when.',
} as const;

const NO_REPORTS = {
  icon: 'shield-check-outline',
  title: 'No open reports',
  message: 'New reports appear here, oldest first. Pull down to check again.',
} as const;

const NO_REQUESTS = {
  icon: 'check-decagram-outline',
  title: 'No associations waiting',
  message: 'Requests for verification appear here. Pull down to check again.',
} as const;

export function ReportQueue({ isDecided }: QueueFilter) {
  const query = useReportPagesInfiniteQuery({ isDecided });
  return (
    <PaginatedList
      query={query}
      ItemSkeleton={QueueItemSkeleton}
      renderItem={report => <ReportListItem report={report} />}
      emptyView={<EmptyView {...(isDecided ? NO_DECISIONS : NO_REPORTS)} />}
    />
  );
}

export function VerificationQueue({ isDecided }: QueueFilter) {
  const query = useVerificationPagesInfiniteQuery({ isDecided });
  return (
    <PaginatedList
      query={query}
      ItemSkeleton={QueueItemSkeleton}
      renderItem={request => <VerificationListItem request={request} />}
      emptyView={<EmptyView {...(isDecided ? NO_DECISIONS : NO_REQUESTS)} />}
    />
  );
}
