import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ActivityBadges } from './ActivityBadges';
import { FollowCounts } from './FollowCounts';
import { LevelAndTown } from './LevelAndTown';
import { NameHeading } from './NameHeading';

export const PROFILE_AVATAR_SIZE = 76;

interface ProfileSummaryProps {
  profile: Profile;
}

export function ProfileSummary({ profile }: ProfileSummaryProps) {
  return (
    <View style={styles.summary}>
      <View style={layout.wideRow}>
        <Avatar user={profile} size={PROFILE_AVATAR_SIZE} />
        <View style={layout.fill}>
          <NameHeading name={profile.displayName} />
          <LevelAndTown user={profile} />
        </View>
      </View>
      {profile.bio ? <AppText>{profile.bio}</AppText> : null}
      <ActivityBadges activities={profile.activities} />
      <FollowCounts profile={profile} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
