import { useNavigation } from '@react-navigation/native';
import { defineStyles } from '../../styles/theme';
import { layout } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function MyRunsLink() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="My runs"
      onPress={() => navigation.navigate('MyRuns')}
      style={[layout.row, styles.link]}
    >
      <Icon name="calendar-check-outline" size={20} color="accentForeground" />
      <AppText variant="label" color="accentForeground">
        My runs
      </AppText>
      <AppText variant="secondary" numberOfLines={1} style={layout.fill}>
        Upcoming and past
      </AppText>
      <Icon name="chevron-right" size={20} color="accentForeground" />
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  link: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
}));
