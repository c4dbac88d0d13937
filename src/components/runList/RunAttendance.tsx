import { View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { isRunOpen } from '../runs/runStatus';
import { formatParticipantCount } from '../runs/runText';

const LOW_REMAINING_CAPACITY = 3;

interface RunAttendanceProps {
  run: RunSummary;
}

/** Who is going, and the places left while the run can be joined. */
export function RunAttendance({ run }: RunAttendanceProps) {
  const { remainingCapacity, participantPreview } = run;
  const isOpen = isRunOpen(run);
  return (
    <View style={layout.row}>
      {participantPreview.length > 0 && (
        <AvatarStack users={participantPreview} />
      )}
      <AppText variant="secondary" style={layout.fill}>
        {isOpen && run.participantCount === 0
          ? 'Be the first'
          : formatParticipantCount(run)}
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
