import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import {
  formatRange,
  LAST_STOP_INDEX,
  type RangeScale,
  type StopRange,
} from './routeFilters';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const THUMBS = [
  { thumbIndex: 0, name: 'minimum' },
  { thumbIndex: 1, name: 'maximum' },
];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RangeSliderProps {
  label: string;
  scale: RangeScale;
  value: StopRange;
  onChange: (value: StopRange) => void;
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Two thumbs that snap to a scale's stops and stay at least one stop apart. */
export function RangeSlider({
  label,
  scale,
  value,
  onChange,
}: RangeSliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const dragRef = useRef({ thumbIndex: 0, sliderPageX: 0 });
  const [minIndex, maxIndex] = value;
  const stopSpacing = Math.max(width - THUMB_SIZE, 0) / LAST_STOP_INDEX;

  function moveThumb(thumbIndex: number, stopIndex: number): void {
    const nextValue: StopRange =
      thumbIndex === 0
        ? [clamp(stopIndex, 0, maxIndex - 1), maxIndex]
        : [minIndex, clamp(stopIndex, minIndex + 1, LAST_STOP_INDEX)];
    if (nextValue[thumbIndex] !== value[thumbIndex]) {
      onChange(nextValue);
    }
  }

  function convertToStopPosition(x: number): number {
    return (x - THUMB_SIZE / 2) / stopSpacing;
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const { thumbIndex, sliderPageX } = dragRef.current;
    const position = convertToStopPosition(nativeEvent.pageX - sliderPageX);
    moveThumb(thumbIndex, Math.round(position));
  }

  function handleGrant(event: GestureResponderEvent): void {
    const { locationX, pageX } = event.nativeEvent;
    const isNearerToMinimum =
      convertToStopPosition(locationX) < (minIndex + maxIndex) / 2;
    dragRef.current = {
      thumbIndex: isNearerToMinimum ? 0 : 1,
      sliderPageX: pageX - locationX,
    };
    handleMove(event);
  }

  function formatStop(stopIndex: number): string {
    return stopIndex === LAST_STOP_INDEX
      ? 'No limit'
      : `${scale.stops[stopIndex]} ${scale.unit}`;
  }

  return (
    <View>
      <View style={layout.row}>
        <AppText variant="label" color="onSurfaceVariant" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="label">{formatRange(value, scale) ?? 'Any'}</AppText>
      </View>
      <View
        style={styles.slider}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => width > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.selection,
              {
                marginLeft: minIndex * stopSpacing,
                width: (maxIndex - minIndex) * stopSpacing,
              },
            ]}
          />
        </View>
        {THUMBS.map(({ thumbIndex, name }) => (
          <View
            key={name}
            accessible
            role="slider"
            aria-label={`${label} ${name}`}
            aria-valuemin={0}
            aria-valuemax={LAST_STOP_INDEX}
            aria-valuenow={value[thumbIndex]}
            aria-valuetext={formatStop(value[thumbIndex])}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              moveThumb(
                thumbIndex,
                value[thumbIndex] + (actionName === 'increment' ? 1 : -1),
              )
            }
            style={[styles.thumb, { left: value[thumbIndex] * stopSpacing }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  // box-only makes locationX relative to the slider, not to the child under the touch.
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  track: {
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selection: {
    height: TRACK_HEIGHT,
    backgroundColor: colors.accentForeground,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accentForeground,
    backgroundColor: colors.background,
  },
}));
