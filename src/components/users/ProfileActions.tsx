import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../api/generated';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { FollowButton } from './FollowButton';

interface ProfileActionsProps {
  profile: Profile;
  isOwnProfile: boolean;
}

export function ProfileActions({ profile, isOwnProfile }: ProfileActionsProps) {
  const navigation = useNavigation();
  const userId = profile.id;
  if (isOwnProfile) {
    return (
      <Button
        isCompact
        variant="secondary"
        label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }
  return (
    <View style={layout.wrappingRow}>
      <FollowButton
        target={{ userId }}
        name={profile.displayName}
        isFollowed={profile.isFollowed}
        style={styles.button}
      />
      <Button
        isCompact
        variant="secondary"
        label="Message"
        onPress={() => navigation.navigate('Thread', { userId })}
        style={styles.button}
      />
    </View>
  );
}

// Each button keeps the width of its label, so that a narrow screen breaks no word.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });
