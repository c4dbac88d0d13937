import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { AppText } from './AppText';

const THUMB_SIZE = 26;
const DRAG_THRESHOLD = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Thumb = 'minimum' | 'maximum';

/** A missing end is unbounded. */
type Range = Partial<Record<Thumb, number | null>>;

interface RangeSliderProps {
  label: string;
  /** The range in the user's words. */
  valueText: string;
  /** The ascending values that a thumb stops at. The first and the last mean "no limit". */
  steps: number[];
  value: Range;
  onChange: (value: Range) => void;
}

interface Gesture {
  thumb: Thumb;
  trackPageX: number;
  startPageX: number;
  isDragging: boolean;
}

function findNearestIndex(steps: number[], value: number): number {
  const differences = steps.map(step => Math.abs(step - value));
  return differences.indexOf(Math.min(...differences));
}

/** A track with two thumbs. A drag or a tap moves the nearer one. */
export function RangeSlider({
  label,
  valueText,
  steps,
  value,
  onChange,
}: RangeSliderProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const gesture = useRef<Gesture | null>(null);
  const lastIndex = steps.length - 1;
  const stepWidth = Math.max(trackWidth - THUMB_SIZE, 1) / lastIndex;
  const indexes: Record<Thumb, number> = {
    minimum: findNearestIndex(steps, value.minimum ?? steps[0]),
    maximum: findNearestIndex(steps, value.maximum ?? steps[lastIndex]),
  };

  function moveThumb(thumb: Thumb, targetIndex: number): void {
    const [lowestIndex, highestIndex] =
      thumb === 'minimum'
        ? [0, indexes.maximum - 1]
        : [indexes.minimum + 1, lastIndex];
    const index = Math.max(lowestIndex, Math.min(targetIndex, highestIndex));
    if (index !== indexes[thumb]) {
      const isUnbounded = index === 0 || index === lastIndex;
      onChange({ ...value, [thumb]: isUnbounded ? null : steps[index] });
    }
  }

  function computeIndex(trackX: number): number {
    return (trackX - THUMB_SIZE / 2) / stepWidth;
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const middleIndex = (indexes.minimum + indexes.maximum) / 2;
    const isLowerHalf = computeIndex(nativeEvent.locationX) < middleIndex;
    gesture.current = {
      thumb: isLowerHalf ? 'minimum' : 'maximum',
      trackPageX: nativeEvent.pageX - nativeEvent.locationX,
      startPageX: nativeEvent.pageX,
      isDragging: false,
    };
  }

  function moveThumbToTouch({ nativeEvent }: GestureResponderEvent): void {
    if (gesture.current) {
      const { thumb, trackPageX } = gesture.current;
      moveThumb(
        thumb,
        Math.round(computeIndex(nativeEvent.pageX - trackPageX)),
      );
    }
  }

  // Until the touch moves sideways, a surrounding scroll view can take it over.
  function handleMove(event: GestureResponderEvent): void {
    if (gesture.current) {
      const offset = event.nativeEvent.pageX - gesture.current.startPageX;
      gesture.current.isDragging ||= Math.abs(offset) > DRAG_THRESHOLD;
      if (gesture.current.isDragging) {
        moveThumbToTouch(event);
      }
    }
  }

  return (
    <View>
      <View style={layout.row}>
        <AppText
          variant="secondaryStrong"
          color="onSurfaceVariant"
          style={layout.fill}
        >
          {label}
        </AppText>
        <AppText variant="label">{valueText}</AppText>
      </View>
      <View
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => !gesture.current?.isDragging}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={moveThumbToTouch}
        style={styles.track}
      >
        <View style={styles.rail} />
        <View
          style={[
            styles.rail,
            styles.selectedRail,
            {
              left: indexes.minimum * stepWidth + THUMB_SIZE / 2,
              width: (indexes.maximum - indexes.minimum) * stepWidth,
            },
          ]}
        />
        {(['minimum', 'maximum'] as const).map(thumb => (
          <View
            key={thumb}
            accessible
            role="slider"
            aria-label={`${label}, ${thumb}`}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={indexes[thumb]}
            aria-valuetext={valueText}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              moveThumb(
                thumb,
                indexes[thumb] + (actionName === 'increment' ? 1 : -1),
              )
            }
            style={[styles.thumb, { left: indexes[thumb] * stepWidth }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  // box-only makes the track the target of every touch, so locationX is relative to it.
  track: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  rail: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedRail: { position: 'absolute', backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accentForeground,
    backgroundColor: colors.background,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
