import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Surface } from './Surface';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

interface FigureRowProps {
  figures: Figure[];
}

export function FigureRow({ figures }: FigureRowProps) {
  const styles = useStyles();
  return (
    <Surface style={styles.row}>
      {figures.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant="figure" align="center" maxFontSizeMultiplier={1.2}>
            {value}
            {unit ? (
              <AppText
                variant="secondary"
                style={styles.unit}
              >{` ${unit}`}</AppText>
            ) : null}
          </AppText>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </Surface>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm + 2,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  unit: { fontFamily: 'System' },
}));
