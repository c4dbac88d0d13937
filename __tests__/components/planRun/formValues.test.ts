import {
  applyRoute,
  buildRunInput,
  buildRunValues,
  createRunFormSchema,
} from '../../../src/components/planRun/formValues';
import {
  createPaceScale,
  stepText,
} from '../../../src/components/planRun/numberScales';
import { createUnitFormat } from '../../../src/utils/units';
import {
  buildRouteSnapshot,
  buildRunDetail,
} from '../../support/factories/runs';

const METRIC = createUnitFormat('metric');
const IMPERIAL = createUnitFormat('imperial');
const VALUES = buildRunValues(buildRunDetail(), METRIC);
const ROUTE = buildRouteSnapshot({ id: 'route-id', lat: 57.7, lng: 11.9 });

function buildInput(values, units = METRIC) {
  return buildRunInput(createRunFormSchema(units, 1).parse(values), units);
}

function getFirstError(overrides, participantCount = 1) {
  const result = createRunFormSchema(METRIC, participantCount).safeParse({
    ...VALUES,
    ...overrides,
  });
  return result.error.issues[0].message;
}

it('converts miles to metric values', () => {
  expect(
    buildInput({ ...VALUES, pace: '8:03', length: '5' }, IMPERIAL),
  ).toMatchObject({
    paceSecPerKm: 300,
    distanceM: 8047,
  });
});

it('sends null for an empty pace and length', () => {
  expect(buildInput({ ...VALUES, pace: '', length: ' ' })).toMatchObject({
    paceSecPerKm: null,
    distanceM: null,
  });
});

it('keeps the wall time of the meeting point', () => {
  const run = buildRunDetail({ startsAt: '2099-03-10T07:00:00+09:00' });

  expect(buildInput(buildRunValues(run, METRIC)).localStartsAt).toBe(
    '2099-03-10T07:00',
  );
});

it('keeps the route of an edited run and its exact length', () => {
  const run = buildRunDetail({ route: ROUTE, distanceM: ROUTE.distanceM });

  expect(buildInput(buildRunValues(run, METRIC))).toMatchObject({
    routeSourceRunId: run.id,
    distanceM: null,
  });
});

it.each([
  [{ pace: '5.5' }, 'Use minutes and seconds, like 5:30.'],
  [{ pace: '1:00' }, 'Choose a pace from 2:00 to 30:00.'],
  [{ length: '8000' }, 'Choose a length from 0.1 to 500.'],
  [{ capacity: '201' }, 'Choose 2 to 200 places.'],
  [{ capacity: '' }, 'Choose 2 to 200 places.'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(getFirstError(overrides)).toBe(expectedMessage);
});

it('rejects a capacity below the participant count', () => {
  expect(getFirstError({ capacity: '3' }, 5)).toBe(
    '5 runners have already joined. Choose at least 5 places.',
  );
});

it('keeps the title and the meeting point that the user entered when a route is chosen', () => {
  expect(applyRoute(VALUES, ROUTE, METRIC)).toMatchObject({
    title: VALUES.title,
    meetingPoint: VALUES.meetingPoint,
  });
});

it('moves a prefilled meeting point to the start of the next route', () => {
  const values = applyRoute({ ...VALUES, meetingPoint: null }, ROUTE, METRIC);

  const { meetingPoint } = applyRoute(
    values,
    { ...ROUTE, name: 'Hills', lat: 58 },
    METRIC,
  );

  expect(meetingPoint).toEqual({ label: 'Start of Hills', lat: 58, lng: 11.9 });
});

it.each([
  ['5:55', 1, '6:00'],
  ['5.32', -1, '5:30'],
  ['', 1, '6:00'],
  ['2:00', -1, '2:00'],
])('steps the pace %j by %i to %s', (text, direction, expectedText) => {
  expect(stepText(createPaceScale(METRIC), text, direction)).toBe(expectedText);
});
