import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';

/** The user's own position on a map. */
export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  halo: {
    padding: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.positionHalo,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onPhoto,
    backgroundColor: colors.position,
  },
}));
