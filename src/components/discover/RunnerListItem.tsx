import { memo } from 'react';
import { View } from 'react-native';
import type { NearbyRunner } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { getLevelLabel } from '../../config/levels';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { LevelBars } from '../common/LevelBars';
import { Surface } from '../common/Surface';

interface RunnerListItemProps {
  runner: NearbyRunner;
}

export const RunnerListItem = memo(function RunnerListItem({
  runner,
}: RunnerListItemProps) {
  return (
    <Surface style={layout.stack}>
      <View style={layout.wideRow}>
        <Avatar user={runner} size={48} />
        <View style={layout.fill}>
          <AppText variant="itemTitle" numberOfLines={1}>
            {runner.displayName}
          </AppText>
          <View style={layout.tightRow}>
            <LevelBars level={runner.level} />
            <AppText variant="secondary">
              {joinDetails(getLevelLabel(runner.level), runner.homeTownName)}
            </AppText>
          </View>
        </View>
      </View>
      {runner.bio ? <AppText numberOfLines={2}>{runner.bio}</AppText> : null}
      <View style={layout.wrappingRow}>
        {runner.activities.map(activity => (
          <Badge key={activity} {...ACTIVITIES[activity]} />
        ))}
      </View>
    </Surface>
  );
});
