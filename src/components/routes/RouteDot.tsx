import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';

interface RouteDotProps {
  isFilled?: boolean;
}

/** The map marker of a point on a route. */
export function RouteDot({ isFilled = false }: RouteDotProps) {
  const styles = useStyles();
  return <View style={[styles.dot, isFilled && styles.filled]} />;
}

const useStyles = defineStyles(colors => ({
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accentForeground,
    backgroundColor: colors.background,
  },
  filled: { borderColor: colors.onSurface, backgroundColor: colors.primary },
}));
