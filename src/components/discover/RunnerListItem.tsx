import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { NearbyRunner } from '../../api/generated';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Surface } from '../common/Surface';
import { ActivityBadges } from '../users/ActivityBadges';
import { LevelAndTown } from '../users/LevelAndTown';

interface RunnerListItemProps {
  runner: NearbyRunner;
}

export const RunnerListItem = memo(function RunnerListItem({
  runner,
}: RunnerListItemProps) {
  const navigation = useNavigation();
  return (
    <Surface
      onPress={() => navigation.navigate('Profile', { userId: runner.id })}
      style={layout.stack}
    >
      <View style={layout.wideRow}>
        <Avatar user={runner} size={48} />
        <View style={layout.fill}>
          <AppText variant="itemTitle" numberOfLines={1}>
            {runner.displayName}
          </AppText>
          <LevelAndTown user={runner} />
        </View>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </View>
      {runner.bio ? <AppText numberOfLines={2}>{runner.bio}</AppText> : null}
      <ActivityBadges activities={runner.activities} />
    </Surface>
  );
});
