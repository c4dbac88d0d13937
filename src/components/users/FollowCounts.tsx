import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Profile } from '../../api/generated';
import { defineStyles } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';

interface CountButtonProps {
  count: number;
  label: string;
  onPress: () => void;
}

function CountButton({ count, label, onPress }: CountButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${count} ${label.toLowerCase()}`}
      onPress={onPress}
      style={styles.count}
    >
      <AppText variant="figure">{count}</AppText>
      <AppText variant="secondaryStrong" color="accentForeground">
        {label}
      </AppText>
    </Touchable>
  );
}

interface FollowCountsProps {
  profile: Profile;
}

/** The numbers of followers and of followed profiles. Each opens its list. */
export function FollowCounts({
  profile: { id: userId, followerCount, followedCount },
}: FollowCountsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Surface style={styles.counts}>
      <CountButton
        count={followerCount}
        label={followerCount === 1 ? 'Follower' : 'Followers'}
        onPress={() => navigation.navigate('Followers', { userId })}
      />
      <View style={styles.divider} />
      <CountButton
        count={followedCount}
        label="Following"
        onPress={() => navigation.navigate('Following', { userId })}
      />
    </Surface>
  );
}

const useStyles = defineStyles(colors => ({
  counts: {
    flexDirection: 'row',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm + 2,
  },
  count: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center' },
  divider: { width: 1, backgroundColor: colors.divider },
}));
