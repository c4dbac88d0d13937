import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface OfflineBannerProps {
  message?: string;
}

export function OfflineBanner({
  message = 'You’re offline. Showing what was saved.',
}: OfflineBannerProps) {
  const styles = useStyles();
  return (
    <View role="status" style={[layout.row, styles.banner]}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <AppText variant="secondaryStrong" color="warning" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
}));
