import { useState } from 'react';
import { View } from 'react-native';
import { useGetRunQuery, type RunDetail } from '../../api/generated';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ElevationChart } from '../../components/routes/ElevationChart';
import { RunMap } from '../../components/runs/RunMap';
import { useRunSharing } from '../../components/runs/useRunSharing';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

function InteractiveRunMap({ run }: { run: RunDetail }) {
  const { openDirections } = useRunSharing(run);
  const [markedFraction, setMarkedFraction] = useState<number | null>(null);
  return (
    <>
      <View style={layout.fill}>
        <RunMap run={run} isInteractive markedFraction={markedFraction} />
      </View>
      <BottomBar>
        {run.route && (
          <ElevationChart
            profile={run.route.profile}
            distanceM={run.route.distanceM}
            onScrub={setMarkedFraction}
          />
        )}
        <ListRow
          icon="flag-variant"
          title={run.meetingLabel}
          subtitle={run.townName}
        />
        <Button label="Directions" icon="directions" onPress={openDirections} />
      </BottomBar>
    </>
  );
}

export function RunMapScreen({ route }: ScreenProps<'RunMap'>) {
  const query = useGetRunQuery({ runId: route.params.runId });
  return (
    <Screen>
      <ScreenHeader title={getVisibleData(query)?.title} />
      <QueryView query={query} notFoundTitle="This run isn’t available">
        {run => <InteractiveRunMap run={run} />}
      </QueryView>
    </Screen>
  );
}
