import { decode } from '@googlemaps/polyline-codec';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { defineStyles, useAppTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';

// An outline's coordinates are in 0..100.
const MARGIN = 20;
const VIEW_BOX_SIZE = 100 + 2 * MARGIN;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const STROKE_WIDTH = 2.25;

interface RouteOutlineProps {
  outline: string;
  size: number;
}

/** A route's shape on a tinted tile, with a ring at its start. */
export const RouteOutline = memo(function RouteOutline({
  outline,
  size,
}: RouteOutlineProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const points = decode(outline, 0);
  const [startX, startY] = points[0];
  const strokeWidth = (STROKE_WIDTH * VIEW_BOX_SIZE) / size;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.accentForeground}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={startX}
          cy={startY}
          r={strokeWidth * 1.6}
          fill={colors.primaryContainer}
          stroke={colors.accentForeground}
          strokeWidth={strokeWidth * 0.8}
        />
      </Svg>
    </View>
  );
});

const useStyles = defineStyles(colors => ({
  tile: { borderRadius: radii.input, backgroundColor: colors.primaryContainer },
}));
