import { View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';

const LOW_REMAINING_CAPACITY = 3;

function formatAttendance({ status, participantCount }: RunSummary): string {
  if (status === 'past' || status === 'cancelled') {
    return `${participantCount} joined`;
  }
  return participantCount === 0 ? 'Be the first' : `${participantCount} going`;
}

interface RunAttendanceProps {
  run: RunSummary;
}

/** Who is going, and the places left while the run can be joined. */
export function RunAttendance({ run }: RunAttendanceProps) {
  const { remainingCapacity, participantPreview } = run;
  const isOpen = run.status === 'scheduled' || run.status === 'full';
  return (
    <View style={layout.row}>
      {participantPreview.length > 0 && (
        <AvatarStack users={participantPreview} />
      )}
      <AppText variant="secondary" style={layout.fill}>
        {formatAttendance(run)}
      </AppText>
      {isOpen && remainingCapacity !== null && (
        <AppText
          variant="secondaryStrong"
          color={
            remainingCapacity <= LOW_REMAINING_CAPACITY
              ? 'warning'
              : 'onSurfaceVariant'
          }
        >
          {remainingCapacity === 0
            ? 'Full'
            : `${formatCount(remainingCapacity, 'place')} left`}
        </AppText>
      )}
    </View>
  );
}
