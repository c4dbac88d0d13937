import { z } from 'zod';
import type {
  Activity,
  OwnProfile,
  RouteDetail,
  RouteSnapshot,
  RunDetail,
  RunUpdate,
  SeriesScope,
} from '../../api/generated';
import { formatWallTime, parseWallTime } from '../../utils/dates';
import type { UnitFormat } from '../../utils/units';
import {
  createCapacityScale,
  createLengthScale,
  createPaceScale,
  MIN_CAPACITY,
  type NumberScale,
} from './numberScales';

export const MAX_TITLE_LENGTH = 80;
export const MAX_MEETING_LABEL_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;

export interface MeetingPoint {
  label: string;
  lat: number;
  lng: number;
}

/** A route, and the request field that makes the server copy it. */
export interface RouteChoice {
  snapshot: RouteSnapshot;
  source: { routeId: string } | { routeSourceRunId: string };
}

/** Parses text to a number within scale, or to null if it is empty. */
function createOptionalNumberSchema(
  scale: NumberScale,
  formatMessage: string,
  quantityName: string,
) {
  const rangeMessage = `Choose a ${quantityName} from ${scale.format(scale.minimum)} to ${scale.format(scale.maximum)}.`;
  return z
    .string()
    .transform(text => (text.trim() ? scale.parse(text) : null))
    .pipe(
      z
        .number(formatMessage)
        .min(scale.minimum, rangeMessage)
        .max(scale.maximum, rangeMessage)
        .nullable(),
    );
}

export function createCapacitySchema({ parse, minimum, maximum }: NumberScale) {
  const rangeMessage = `Choose ${minimum} to ${maximum} places.`;
  const minimumMessage =
    minimum > MIN_CAPACITY
      ? `${minimum} runners have already joined. Choose at least ${minimum} places.`
      : rangeMessage;
  return z
    .string()
    .transform(parse)
    .pipe(
      z
        .number(rangeMessage)
        .min(minimum, minimumMessage)
        .max(maximum, rangeMessage),
    );
}

/** participantCount is that of the edited run, and 1 for a new run. */
export function createRunFormSchema(
  units: UnitFormat,
  participantCount: number,
) {
  return z.object({
    title: z.string().trim().min(1, 'Give the run a title.'),
    description: z.string().trim(),
    route: z.custom<RouteChoice | null>(),
    date: z.string().nullable().pipe(z.string('Choose a date.')),
    time: z.string().nullable().pipe(z.string('Choose a time.')),
    meetingPoint: z
      .custom<MeetingPoint | null>()
      .pipe(
        z.custom<MeetingPoint>(
          point => point !== null,
          'Choose where to meet.',
        ),
      ),
    level: z.number(),
    activity: z.custom<Activity>(),
    pace: createOptionalNumberSchema(
      createPaceScale(units),
      'Use minutes and seconds, like 5:30.',
      'pace',
    ),
    length: createOptionalNumberSchema(
      createLengthScale(units),
      'Use a number, like 8.5.',
      'length',
    ),
    capacity: createCapacitySchema(createCapacityScale(participantCount)),
    groupId: z.string().nullable(),
    isMembersOnly: z.boolean(),
    isWeekly: z.boolean(),
    scope: z.custom<SeriesScope>(),
  });
}

type RunFormSchema = ReturnType<typeof createRunFormSchema>;
export type RunFormValues = z.input<RunFormSchema>;
export type RunFormOutput = z.output<RunFormSchema>;

/** Returns the fields that group runs, races and events share. */
export function buildPlanInput(
  values: Omit<RunFormOutput, 'capacity'>,
  units: UnitFormat,
): Omit<RunUpdate, 'capacity'> {
  const { route, meetingPoint, pace, length } = values;
  // The field shows the route's length rounded. Unless it was changed, the server uses the exact one.
  const isRouteLength =
    route !== null &&
    length === Number(units.toLength(route.snapshot.distanceM).value);
  return {
    title: values.title,
    description: values.description,
    activity: values.activity,
    level: values.level,
    meetingLabel: meetingPoint.label,
    lat: meetingPoint.lat,
    lng: meetingPoint.lng,
    localStartsAt: `${values.date}T${values.time}`,
    paceSecPerKm:
      pace === null
        ? null
        : Math.round((pace * 1000) / units.metresPerLengthUnit),
    distanceM:
      length === null || isRouteLength
        ? null
        : Math.round(length * units.metresPerLengthUnit),
    ...route?.source,
  };
}

/** Returns the fields that creating and updating a group run share. */
export function buildRunInput(
  values: RunFormOutput,
  units: UnitFormat,
): RunUpdate {
  return {
    ...buildPlanInput(values, units),
    capacity: values.capacity,
    groupId: values.groupId,
    isMembersOnly: values.isMembersOnly,
  };
}

export function buildNewRunValues(
  profile: Pick<OwnProfile, 'level' | 'activities'>,
  groupId?: string,
): RunFormValues {
  return {
    title: '',
    description: '',
    route: null,
    date: null,
    time: null,
    meetingPoint: null,
    level: profile.level,
    activity: profile.activities[0],
    pace: '',
    length: '',
    capacity: String(createCapacityScale(1).initialValue),
    groupId: groupId ?? null,
    isMembersOnly: false,
    isWeekly: false,
    scope: 'this',
  };
}

function formatRunLength(
  { distanceM, route }: RunDetail,
  units: UnitFormat,
): string {
  if (distanceM === null) {
    return '';
  }
  return distanceM === route?.distanceM
    ? units.toLength(distanceM).value
    : createLengthScale(units).format(distanceM / units.metresPerLengthUnit);
}

export function buildRunValues(
  run: RunDetail,
  units: UnitFormat,
): RunFormValues {
  return {
    title: run.title,
    description: run.description,
    route: run.route && {
      snapshot: run.route,
      source: { routeSourceRunId: run.id },
    },
    date: parseWallTime(run.startsAt).format('YYYY-MM-DD'),
    time: formatWallTime(run.startsAt),
    meetingPoint: { label: run.meetingLabel, lat: run.lat, lng: run.lng },
    level: run.level,
    activity: run.activity,
    pace: run.paceSecPerKm === null ? '' : units.toPace(run.paceSecPerKm).value,
    length: formatRunLength(run, units),
    capacity: String(run.capacity ?? ''),
    groupId: run.group?.id ?? null,
    isMembersOnly: run.isMembersOnly,
    isWeekly: false,
    scope: 'this',
  };
}

function formatRouteStartLabel({ name }: RouteSnapshot): string {
  return [...`Start of ${name}`].slice(0, MAX_MEETING_LABEL_LENGTH).join('');
}

/** Returns values with route chosen. A title or a meeting point that the user entered is kept. */
export function applyRoute(
  values: RunFormValues,
  route: RouteDetail,
  units: UnitFormat,
): RunFormValues {
  const previousRoute = values.route?.snapshot;
  const hasOwnTitle =
    values.title.trim() !== '' && values.title !== previousRoute?.name;
  const hasOwnMeetingPoint =
    values.meetingPoint !== null &&
    values.meetingPoint.label !==
      (previousRoute && formatRouteStartLabel(previousRoute));
  return {
    ...values,
    route: { snapshot: route, source: { routeId: route.id } },
    length: units.toLength(route.distanceM).value,
    title: hasOwnTitle ? values.title : route.name,
    meetingPoint: hasOwnMeetingPoint
      ? values.meetingPoint
      : { label: formatRouteStartLabel(route), lat: route.lat, lng: route.lng },
  };
}
