import type { LibraryQuota } from '../../api/generated';
import { ProgressSegments } from '../common/ProgressSegments';

interface QuotaSegmentsProps {
  quota: LibraryQuota;
}

export function QuotaSegments({ quota }: QuotaSegmentsProps) {
  return (
    <ProgressSegments
      label={`${quota.usedCount} of ${quota.freeCount} free routes opened`}
      filledCount={quota.usedCount}
      totalCount={quota.freeCount}
    />
  );
}
