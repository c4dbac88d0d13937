import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import {
  computeElevationRange,
  computeTicks,
  getRangeFraction,
} from './chartScales';
import { PROFILE_INSET, ProfileArea } from './ProfileArea';

const AXIS_LABEL_PROPS = {
  variant: 'caption',
  color: 'onSurfaceVariant',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;
const TICK_LABEL_WIDTH = 44;
// A tick beyond this fraction would overlap the label of the total length.
const MAX_TICK_FRACTION = 0.74;
const CURSOR_DOT_SIZE = 12;

interface ElevationChartProps {
  /** Elevations evenly spaced by distance, or null for a route without elevation. */
  profile: number[] | null;
  distanceM: number;
  height?: number;
  /** Receives the touched fraction of the distance, and null when a scroll takes over. */
  onScrub?: (fraction: number | null) => void;
}

export function ElevationChart({
  profile,
  distanceM,
  height = 72,
  onScrub,
}: ElevationChartProps) {
  const styles = useStyles();
  const units = useUnitFormat();
  const [plotWidth, setPlotWidth] = useState(0);
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);

  if (profile === null) {
    return (
      <Notice
        tone="neutral"
        icon="chart-line-variant"
        message="No elevation data for this route."
      />
    );
  }

  function moveCursor(fraction: number | null): void {
    setCursorFraction(fraction);
    onScrub?.(fraction);
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    moveCursor(Math.min(Math.max(nativeEvent.locationX / plotWidth, 0), 1));
  }

  function renderCursor(fraction: number, elevationM: number) {
    const dotBottom =
      PROFILE_INSET +
      getRangeFraction(elevationM, range) * (height - 2 * PROFILE_INSET) -
      CURSOR_DOT_SIZE / 2;
    return (
      <>
        <View style={[styles.cursor, { left: fraction * plotWidth }]}>
          <View style={[styles.cursorDot, { bottom: dotBottom }]} />
        </View>
        <View
          style={[
            styles.readout,
            fraction < 0.5 ? styles.readoutRight : styles.readoutLeft,
          ]}
        >
          <AppText variant="caption" color="background">
            {joinDetails(
              units.formatLength(fraction * distanceM),
              units.formatElevation(elevationM),
            )}
          </AppText>
        </View>
      </>
    );
  }

  const range = computeElevationRange(profile);
  const length = distanceM / units.metresPerLengthUnit;
  const ticks = computeTicks(length).filter(
    tick => tick > 0 && tick / length <= MAX_TICK_FRACTION,
  );
  const lowest = units.formatElevation(range.minM);
  const highest = units.formatElevation(Math.max(...profile));

  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile: between ${lowest} and ${highest} over ${units.formatLength(distanceM)}`}
      style={styles.chart}
    >
      <View style={[styles.elevationAxis, { height }]}>
        <AppText {...AXIS_LABEL_PROPS}>
          {units.formatElevation(range.maxM)}
        </AppText>
        <AppText {...AXIS_LABEL_PROPS}>{lowest}</AppText>
      </View>
      <View style={layout.fill}>
        <View
          testID="elevation-plot"
          style={styles.plot}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          onResponderTerminate={() => moveCursor(null)}
        >
          <View style={styles.gridLine} />
          <ProfileArea profile={profile} height={height} />
          {cursorFraction !== null &&
            renderCursor(
              cursorFraction,
              profile[Math.round(cursorFraction * (profile.length - 1))],
            )}
        </View>
        <View style={styles.distanceAxis}>
          <AppText {...AXIS_LABEL_PROPS}>0</AppText>
          {ticks.map(tick => (
            <AppText
              {...AXIS_LABEL_PROPS}
              key={tick}
              align="center"
              style={[styles.tick, { left: `${(100 * tick) / length}%` }]}
            >
              {tick}
            </AppText>
          ))}
          <AppText {...AXIS_LABEL_PROPS}>
            {units.formatLength(distanceM)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  elevationAxis: { justifyContent: 'space-between', alignItems: 'flex-end' },
  // box-only makes locationX relative to the plot, not to the child under the touch.
  plot: { pointerEvents: 'box-only' },
  gridLine: {
    position: 'absolute',
    top: PROFILE_INSET,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
  distanceAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  tick: {
    position: 'absolute',
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
  },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.onSurface,
  },
  cursorDot: {
    position: 'absolute',
    width: CURSOR_DOT_SIZE,
    height: CURSOR_DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onSurface,
    backgroundColor: colors.primary,
  },
  readout: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurface,
  },
  readoutLeft: { left: 0 },
  readoutRight: { right: 0 },
}));
