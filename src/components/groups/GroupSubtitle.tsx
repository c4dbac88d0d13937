import type { GroupSummary } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { getLevelLabel } from '../../config/levels';
import { useTextWidth } from '../../hooks/useTextWidth';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';

const NO_BREAK_SPACE = '\u00a0';
const MIN_WIDTH_FOR_ONE_LINE = 375;

interface GroupSubtitleProps {
  group: GroupSummary;
}

/** "Trail · Strong · Göteborg · 148 members". On a narrow screen, the count has its own line. */
export function GroupSubtitle({ group }: GroupSubtitleProps) {
  const textWidth = useTextWidth();
  const details = joinDetails(
    ACTIVITIES[group.activity].label,
    getLevelLabel(group.level),
    group.townName,
  );
  const members = formatCount(group.memberCount, 'member').replace(
    ' ',
    NO_BREAK_SPACE,
  );
  return (
    <AppText variant="secondary">
      {textWidth < MIN_WIDTH_FOR_ONE_LINE
        ? `${details}\n${members}`
        : joinDetails(details, members)}
    </AppText>
  );
}
