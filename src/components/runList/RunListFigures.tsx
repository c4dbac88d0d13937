import { StyleSheet, View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { getLevelLabel } from '../../config/levels';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { LevelBars } from '../common/LevelBars';

const ICON_SIZE = 15;

/** An icon that stands in for a word, which screen readers read. */
function LabelledIcon({ name, label }: { name: IconName; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={name} size={ICON_SIZE} />
    </View>
  );
}

interface RunListFiguresProps {
  run: RunSummary;
}

/** Activity and length, pace (or the climb of a run without one) and level. */
export function RunListFigures({ run }: RunListFiguresProps) {
  const units = useUnitFormat();
  const activity = ACTIVITIES[run.activity];
  return (
    <View style={[layout.wrappingRow, styles.figures]}>
      <View style={layout.tightRow}>
        {run.distanceM === null ? (
          <Icon name={activity.icon} size={ICON_SIZE} />
        ) : (
          <LabelledIcon name={activity.icon} label={activity.label} />
        )}
        <AppText variant="secondaryStrong">
          {run.distanceM === null
            ? activity.label
            : units.formatLength(run.distanceM)}
        </AppText>
      </View>
      {run.paceSecPerKm !== null && (
        <AppText variant="secondaryStrong">
          {units.formatPace(run.paceSecPerKm)}
        </AppText>
      )}
      {run.paceSecPerKm === null && run.gainM !== null && (
        <View style={layout.tightRow}>
          <LabelledIcon name="trending-up" label="Climb" />
          <AppText variant="secondaryStrong">
            {units.formatElevation(run.gainM)}
          </AppText>
        </View>
      )}
      <View style={layout.tightRow}>
        <LevelBars level={run.level} />
        <AppText variant="secondaryStrong">{getLevelLabel(run.level)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { marginTop: 2, columnGap: spacing.md, rowGap: 2 },
});
