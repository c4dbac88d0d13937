import {
  useLazyGetRunCalendarFileQuery,
  type RunDetail,
} from '../../api/generated';
import { LINK_PREFIX } from '../../config/links';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useServices } from '../../services';
import { formatShortDate, formatWallTime } from '../../utils/dates';

interface RunSharing {
  shareRun(): Promise<boolean>;
  addToCalendar(): Promise<boolean>;
  openDirections(): Promise<boolean>;
}

/** Returns the actions that hand the run to another app. Each shows a toast if it fails. */
export function useRunSharing(run: RunDetail): RunSharing {
  const { share, maps } = useServices();
  const awaitWithFeedback = useRequestFeedback();
  const [getCalendarFile] = useLazyGetRunCalendarFileQuery();
  const reportFailure = (action: Promise<void>) =>
    awaitWithFeedback({ unwrap: () => action });

  return {
    shareRun: () =>
      reportFailure(
        share.shareLink({
          title: run.title,
          message: `${run.title}, ${formatShortDate(run.startsAt)} at ${formatWallTime(run.startsAt)} from ${run.meetingLabel}. Come along on Pacefolk:`,
          url: `${LINK_PREFIX}runs/${run.id}`,
        }),
      ),
    addToCalendar: () =>
      reportFailure(
        getCalendarFile({ runId: run.id })
          .unwrap()
          .then(file =>
            share.shareFile({ ...file, mimeType: 'text/calendar' }),
          ),
      ),
    openDirections: () =>
      reportFailure(
        maps.openDirections({ lat: run.lat, lng: run.lng }, run.meetingLabel),
      ),
  };
}
