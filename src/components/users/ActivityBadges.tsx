import { View } from 'react-native';
import type { Activity } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { layout } from '../../styles/layout';
import { Badge } from '../common/Badge';

interface ActivityBadgesProps {
  activities: Activity[];
}

export function ActivityBadges({ activities }: ActivityBadgesProps) {
  return (
    <View style={layout.wrappingRow}>
      {activities.map(activity => (
        <Badge key={activity} {...ACTIVITIES[activity]} />
      ))}
    </View>
  );
}
