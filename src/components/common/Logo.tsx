import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { logoColors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';

const RUNNER_SPACING = 13;

/** Three runners in step, and the name. */
export function Logo() {
  return (
    <View style={[layout.wideRow, styles.logo]}>
      <Svg width={46} height={38} viewBox="0 0 46 38">
        {logoColors.map((color, index) => (
          <G key={color} transform={`translate(${index * RUNNER_SPACING} 0)`}>
            <Circle cx={11} cy={4.5} r={3.8} fill={color} />
            <Path
              d="M7 14 L15 23 L4 34"
              fill="none"
              stroke={color}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        ))}
      </Svg>
      <AppText
        variant="screenTitle"
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        Pacefolk
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { justifyContent: 'center' },
  name: { fontSize: 36, lineHeight: 46 },
});
