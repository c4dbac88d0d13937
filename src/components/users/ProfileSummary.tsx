import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Profile } from '../../api/generated';
import { layout } from '../../styles/layout';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { TextButton } from '../common/TextButton';
import { ActivityBadges } from './ActivityBadges';
import { LevelAndTown } from './LevelAndTown';

interface ProfileSummaryProps {
  profile: Profile;
}

export function ProfileSummary({ profile }: ProfileSummaryProps) {
  const navigation = useNavigation();
  const userId = profile.id;
  return (
    <View style={layout.stack}>
      <View style={layout.wideRow}>
        <Avatar user={profile} size={76} />
        <View style={layout.fill}>
          <AppText variant="detailTitle" role="heading">
            {profile.displayName}
          </AppText>
          <LevelAndTown user={profile} />
        </View>
      </View>
      <View style={layout.wideRow}>
        <TextButton
          label={formatCount(profile.followerCount, 'follower')}
          onPress={() => navigation.navigate('Followers', { userId })}
        />
        <TextButton
          label={`${profile.followedCount} following`}
          onPress={() => navigation.navigate('Following', { userId })}
        />
      </View>
      {profile.bio ? <AppText>{profile.bio}</AppText> : null}
      <ActivityBadges activities={profile.activities} />
    </View>
  );
}
