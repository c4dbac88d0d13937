import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RunDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { RunComments } from '../comments/RunComments';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';
import { ElevationChart } from '../routes/ElevationChart';
import { ParticipantPreview } from './ParticipantPreview';
import { ParticipationBar } from './ParticipationBar';
import { RunAbout } from './RunAbout';
import { RunMap } from './RunMap';
import { RunOverview } from './RunOverview';
import { RunToolbar, TOOLBAR_HEIGHT } from './RunToolbar';

export const MAP_HEIGHT = 250;
const PANEL_OVERLAP = radii.sheet;

interface RunDetailContentProps {
  run: RunDetail;
  /** Whether the map extends under the status bar. */
  isEdgeToEdge: boolean;
}

export function RunDetailContent({ run, isEdgeToEdge }: RunDetailContentProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isOverMap, setIsOverMap] = useState(true);
  const [markedFraction, setMarkedFraction] = useState<number | null>(null);
  const topInset = isEdgeToEdge ? insets.top : 0;

  return (
    <View style={layout.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsOverMap(
            nativeEvent.contentOffset.y <
              MAP_HEIGHT - PANEL_OVERLAP - TOOLBAR_HEIGHT,
          )
        }
      >
        <View style={{ height: topInset + MAP_HEIGHT }}>
          <RunMap
            run={run}
            isInteractive={false}
            markedFraction={markedFraction}
            padding={{
              top: topInset + TOOLBAR_HEIGHT,
              right: 0,
              bottom: PANEL_OVERLAP,
              left: 0,
            }}
          />
          <Touchable
            aria-label="Open map"
            onPress={() => navigation.navigate('RunMap', { runId: run.id })}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <RunOverview run={run} />
          {run.route && (
            <View style={layout.stack}>
              <SectionHeader title="Elevation" detail={run.route.name} />
              <ElevationChart
                profile={run.route.profile}
                distanceM={run.route.distanceM}
                onScrub={setMarkedFraction}
              />
            </View>
          )}
          <ParticipantPreview run={run} />
          <RunAbout run={run} />
          <RunComments run={run} />
        </View>
      </ScrollView>
      <ParticipationBar run={run} />
      <RunToolbar run={run} topInset={topInset} isOverMap={isOverMap} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  panel: {
    marginTop: -PANEL_OVERLAP,
    padding: spacing.lg,
    gap: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
