import { View } from 'react-native';
import type { UserSummary } from '../../api/generated';
import { getLevelLabel } from '../../config/levels';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { LevelBars } from '../common/LevelBars';

interface LevelAndTownProps {
  user: UserSummary;
}

export function LevelAndTown({ user }: LevelAndTownProps) {
  return (
    <View style={layout.tightRow}>
      <LevelBars level={user.level} />
      <AppText variant="secondary" style={layout.shrink}>
        {joinDetails(getLevelLabel(user.level), user.homeTownName)}
      </AppText>
    </View>
  );
}
