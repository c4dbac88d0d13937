import Svg, {
  Circle,
  Ellipse,
  G,
  Path,
  Text as SvgText,
} from 'react-native-svg';
import { useAppTheme } from '../../styles/theme';

const CONTOUR_RADII = [40, 85, 130, 175, 220, 265, 310];
const LOOP_PATH =
  'M96 160 L116 143 L150 132 L182 116 L218 120 L250 135 L256 164 L250 198 L280 206 L322 234 L320 286 L300 306 L268 322 L232 330 L204 312 L162 279 L120 281 L92 262 L78 242 L95 208 Z';
const RUNNERS = [
  { initials: 'AB', x: 84, y: 168, tintIndex: 1 },
  { initials: 'TK', x: 316, y: 236, tintIndex: 2 },
  { initials: 'NR', x: 180, y: 306, tintIndex: 4 },
];

/** A loop over contour lines, with three runners on it. */
export function WelcomeIllustration() {
  const { colors, tints } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 -80 390 600"
      preserveAspectRatio="xMidYMid slice"
    >
      {CONTOUR_RADII.map((radius, index) => (
        <Ellipse
          key={radius}
          cx={240 - index * 6}
          cy={190 + index * 2}
          rx={radius}
          ry={radius * 0.78}
          transform="rotate(-20 220 200)"
          fill="none"
          stroke={colors.accentForeground}
          strokeOpacity={0.14}
        />
      ))}
      <Path
        d={LOOP_PATH}
        fill="none"
        stroke={colors.accentForeground}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      {RUNNERS.map(({ initials, x, y, tintIndex }) => (
        <G key={initials}>
          <Circle
            cx={x}
            cy={y}
            r={24}
            fill={tints[tintIndex].background}
            stroke={colors.background}
            strokeWidth={3}
          />
          <SvgText
            x={x}
            y={y + 6}
            textAnchor="middle"
            fontFamily="Comfortaa-Bold"
            fontSize={16}
            fill={tints[tintIndex].foreground}
          >
            {initials}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}
