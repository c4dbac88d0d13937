import type { GroupSummary } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { getLevelLabel } from '../../config/levels';
import { formatCount, joinDetails } from '../../utils/text';

const NO_BREAK_SPACE = '\u00a0';

/** "Trail · Strong · Göteborg · 148 members" */
export function formatGroupDetails(group: GroupSummary): string {
  return joinDetails(
    ACTIVITIES[group.activity].label,
    getLevelLabel(group.level),
    group.townName,
    formatCount(group.memberCount, 'member').replace(' ', NO_BREAK_SPACE),
  );
}
