import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { useAppTheme } from '../../styles/theme';
import { computeElevationRange, getRangeFraction } from './chartScales';

const STROKE_WIDTH = 1.75;
/** The distance of the highest and the lowest elevation from the top and bottom edges. */
export const PROFILE_INSET = 3;

interface ProfileAreaProps {
  profile: number[];
  height: number;
}

/** An elevation profile without axes, as wide as its parent. */
export const ProfileArea = memo(function ProfileArea({
  profile,
  height,
}: ProfileAreaProps) {
  const { colors } = useAppTheme();
  const range = computeElevationRange(profile);
  const lastIndex = profile.length - 1;
  const plotHeight = height - 2 * PROFILE_INSET;
  const points = profile
    .map((elevationM, index) => {
      const y =
        PROFILE_INSET + (1 - getRangeFraction(elevationM, range)) * plotHeight;
      return `${index},${y.toFixed(1)}`;
    })
    .join(' ');
  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${lastIndex} ${height}`}
        preserveAspectRatio="none"
      >
        <Polygon
          points={`0,${height} ${points} ${lastIndex},${height}`}
          fill={colors.primary}
          fillOpacity={0.26}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.accentForeground}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
});
