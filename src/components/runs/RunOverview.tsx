import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { getLevelLabel } from '../../config/levels';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { computeDistanceM } from '../../utils/routeMetrics';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { FigureRow } from '../common/FigureRow';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { WebLinkRow } from '../common/WebLinkRow';
import { RUN_TYPE_LABELS } from '../runList/filterOptions';
import { isRunOpen, isRunUpcoming } from './runStatus';
import {
  buildRunFigures,
  formatRepetition,
  formatStart,
  getRunNoun,
} from './runText';
import { useRunSharing } from './useRunSharing';

interface RunOverviewProps {
  run: RunDetail;
}

function RunStatusNotice({ run }: RunOverviewProps) {
  const noun = getRunNoun(run);
  if (run.status === 'cancelled') {
    const message = run.cancellationReason
      ? `Cancelled: ${run.cancellationReason}`
      : `This ${noun} is cancelled.`;
    return (
      <Notice tone="error" icon="calendar-remove-outline" message={message} />
    );
  }
  if (run.status === 'past') {
    return (
      <Notice
        tone="neutral"
        icon="flag-checkered"
        message={`This ${noun} has taken place.`}
      />
    );
  }
  return isRunUpcoming(run) ? null : (
    <Notice
      tone="warning"
      icon="run-fast"
      message={`This ${noun} has started.`}
    />
  );
}

/** The badges, title, figures, start and meeting point. */
export function RunOverview({ run }: RunOverviewProps) {
  const units = useUnitFormat();
  const { addToCalendar, openDirections } = useRunSharing(run);
  const figures = buildRunFigures(run, units);
  const position = useAppSelector(state => state.location.position);
  // A card measures from the searched town, so a distance from the position says so.
  const distanceText = position
    ? `${units.formatLength(computeDistanceM(position, run))} from you`
    : units.formatDistanceAway(run.distanceFromOriginM);

  return (
    <View style={layout.stack}>
      <View style={layout.wrappingRow}>
        {run.type !== 'group_run' && (
          <Badge
            tone="accent"
            icon="flag-checkered"
            label={RUN_TYPE_LABELS[run.type]}
          />
        )}
        <Badge {...ACTIVITIES[run.activity]} />
        <Badge label={getLevelLabel(run.level)} />
        {run.isSeriesActive && (
          <Badge icon="repeat" label={formatRepetition(run)} />
        )}
        {run.isMembersOnly && <Badge icon="lock" label="Members only" />}
      </View>
      <AppText variant="detailTitle" role="heading">
        {run.title}
      </AppText>
      <RunStatusNotice run={run} />
      {figures.length > 0 && <FigureRow figures={figures} />}
      <View>
        <ListRow
          icon="calendar-blank-outline"
          {...formatStart(run)}
          action={
            isRunOpen(run) && (
              <TextButton label="Add to calendar" onPress={addToCalendar} />
            )
          }
        />
        <ListRow
          icon="map-marker-outline"
          title={run.meetingLabel}
          subtitle={joinDetails(run.townName, distanceText)}
          action={<TextButton label="Directions" onPress={openDirections} />}
        />
        {run.registrationUrl && isRunOpen(run) && (
          <WebLinkRow
            icon="ticket-outline"
            title="Registration"
            actionLabel="Register"
            url={run.registrationUrl}
          />
        )}
      </View>
    </View>
  );
}
