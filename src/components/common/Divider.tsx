import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = defineStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
