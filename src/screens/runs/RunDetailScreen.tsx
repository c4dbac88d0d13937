import { View } from 'react-native';
import { useGetRunQuery } from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ParticipationBar } from '../../components/runs/ParticipationBar';
import { RunMap } from '../../components/runs/RunMap';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import {
  formatDayName,
  formatLongDate,
  formatWallTime,
} from '../../utils/dates';
import { formatCount } from '../../utils/text';

function formatRemainingCapacity(
  remainingCapacity: number | null,
): string | null {
  if (remainingCapacity === null) {
    return null;
  }
  return remainingCapacity === 0
    ? 'Full'
    : `${formatCount(remainingCapacity, 'place')} left`;
}

export function RunDetailScreen({ route }: ScreenProps<'RunDetail'>) {
  const query = useGetRunQuery({ runId: route.params.runId });
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query} notFoundTitle="This run isn’t available">
        {run => (
          <>
            <RunMap run={run} />
            <ScrollContent>
              <AppText variant="detailTitle" role="heading">
                {run.title}
              </AppText>
              <View>
                <ListRow
                  icon="calendar-blank-outline"
                  title={`${formatDayName(run.startsAt)}, ${formatWallTime(run.startsAt)}`}
                  subtitle={formatLongDate(run.startsAt)}
                />
                <ListRow
                  icon="map-marker-outline"
                  title={run.meetingLabel}
                  subtitle={run.townName}
                />
              </View>
              <SectionHeader
                title={`${run.participantCount} going`}
                detail={formatRemainingCapacity(run.remainingCapacity)}
              />
              <View style={layout.wrappingRow}>
                {run.participantPreview.map(user => (
                  <Avatar key={user.id} user={user} size={40} />
                ))}
              </View>
            </ScrollContent>
            <ParticipationBar run={run} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
