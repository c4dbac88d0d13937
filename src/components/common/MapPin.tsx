import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MapPinProps {
  /** An icon, or the size of a cluster. */
  symbol: IconName | number;
  isSelected?: boolean;
}

export function MapPin({ symbol, isSelected = false }: MapPinProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'background';
  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      {typeof symbol === 'number' ? (
        <AppText variant="label" color={color} allowFontScaling={false}>
          {symbol}
        </AppText>
      ) : (
        <Icon name={symbol} size={isSelected ? 24 : 18} color={color} />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  pin: {
    width: 38,
    height: 38,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentForeground,
  },
  selected: { width: 50, height: 50, backgroundColor: colors.primary },
}));
