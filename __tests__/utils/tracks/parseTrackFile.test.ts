import { parseTrackFile } from '../../../src/utils/tracks/parseTrackFile';
import { buildGpx, buildTrackPoint } from '../../support/factories/routes';

const GPX = buildGpx();
const FIRST = buildTrackPoint(0);
const SECOND = buildTrackPoint(1);
const EXPECTED_POINTS = [
  { lat: 57.7, lng: 11.9, elevationM: 10 },
  { lat: 57.71, lng: 11.9, elevationM: 11 },
];
const ROUTE = `<rte>${(FIRST + SECOND).replaceAll('trkpt', 'rtept')}</rte>`;

function parseText(text, encoding = 'utf8') {
  return parseTrackFile(new Uint8Array(Buffer.from(text, encoding)));
}

function buildPosition(lat) {
  return `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>11.9</LongitudeDegrees></Position>`;
}

function buildTcxPoint({ lat, elevationM }) {
  return `<Trackpoint><Time>2026-05-01T08:00:00Z</Time>${buildPosition(lat)}<AltitudeMeters>${elevationM}</AltitudeMeters><DistanceMeters>9999</DistanceMeters></Trackpoint>`;
}

function buildTcx(content) {
  return `<TrainingCenterDatabase>${content}</TrainingCenterDatabase>`;
}

const [TCX_FIRST, TCX_SECOND] = EXPECTED_POINTS.map(buildTcxPoint);

it.each([
  ['a GPX track', GPX],
  ['a BOM', `\uFEFF${GPX}`],
  ['whitespace before the declaration', `\n  ${GPX}`],
  ['CRLF line endings', GPX.replaceAll('\n', '\r\n')],
  [
    'no declaration or namespace',
    `<gpx><trk><trkseg>${FIRST}${SECOND}</trkseg></trk></gpx>`,
  ],
  [
    'prefixed elements',
    GPX.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns=', 'xmlns:g='),
  ],
  [
    'an undeclared prefix',
    buildGpx(`${FIRST}<data:lap data:index="1"/>${SECOND}`),
  ],
  ['an HTML entity in the name', GPX.replace('Skatås ', 'Skatås&nbsp;')],
  [
    'several segments, one empty',
    buildGpx(`${FIRST}</trkseg><trkseg/><trkseg>${SECOND}`),
  ],
  ['several tracks', buildGpx(`${FIRST}</trkseg></trk><trk><trkseg>${SECOND}`)],
  [
    'a point without coordinates',
    buildGpx(`<trkpt/>${FIRST}<trkpt lat="1" lon=""/>${SECOND}`),
  ],
  ['a waypoint', GPX.replace('<trk>', '<wpt lat="1" lon="1"/><trk>')],
  [
    'a track beside a route',
    GPX.replace(
      '<trk>',
      '<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte><trk>',
    ),
  ],
  ['only a route', `<gpx>${ROUTE}</gpx>`],
  [
    'a route beside a one-point track',
    `<gpx>${ROUTE}<trk><trkseg>${buildTrackPoint(5)}</trkseg></trk></gpx>`,
  ],
  [
    'times and nested extensions',
    GPX.replaceAll(
      '</ele>',
      '</ele><time>08:00</time><extensions><extensions><hr>1</hr></extensions></extensions>',
    ),
  ],
  [
    'a point in a comment',
    buildGpx(`${FIRST}<!-- ${buildTrackPoint(5)} -->${SECOND}`),
  ],
  [
    'tag names in comments',
    buildGpx(`<!-- <time> -->${FIRST}<!-- </time> -->${SECOND}`),
  ],
  [
    'TCX laps',
    buildTcx(
      `<Lap><Track>${TCX_FIRST}</Track></Lap><Lap><Track>${TCX_SECOND}</Track></Lap>`,
    ),
  ],
  [
    'several TCX activities',
    buildTcx(
      `<MultiSportSession><Activity>${TCX_FIRST}</Activity><Activity>${TCX_SECOND}</Activity></MultiSportSession>`,
    ),
  ],
  [
    'a Trackpoint without Position',
    buildTcx(
      `${TCX_FIRST}<Trackpoint><AltitudeMeters>5</AltitudeMeters></Trackpoint>${TCX_SECOND}`,
    ),
  ],
  [
    'a CoursePoint',
    buildTcx(
      `${TCX_FIRST}${TCX_SECOND}<CoursePoint>${buildPosition(1)}</CoursePoint>`,
    ),
  ],
])('reads the same points from a file with %s', (_description, text) => {
  expect(parseText(text).points).toEqual(EXPECTED_POINTS);
});

it.each([
  ['UTF-8', GPX, 'utf8'],
  ['UTF-16LE', `\uFEFF${GPX.replace('UTF-8', 'UTF-16')}`, 'utf16le'],
  ['ISO-8859-1', GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1'],
])('decodes the name of a %s file', (_description, text, encoding) => {
  expect(parseText(text, encoding).name).toBe('Skatås åttan');
});

it.each([
  ['', null],
  ['<ele/>', null],
  ['<ele>NaN</ele>', null],
  ['<ele>9999</ele>', null],
  ['<ele>-501</ele>', null],
  ['<ele>0</ele>', 0],
  ['<ele> 1.5e2\n</ele>', 150],
])('reads the elevation %j as %s', (content, expectedElevationM) => {
  const { points } = parseText(buildGpx(buildTrackPoint(0, content) + SECOND));

  expect(points[0].elevationM).toBe(expectedElevationM);
});

it.each([
  ['an empty file', '', 'empty'],
  ['plain text', 'lat,lon\n57.7,11.9', 'malformed_xml'],
  ['a file cut inside a tag', GPX.slice(0, -4), 'malformed_xml'],
  [
    'a file cut between points',
    `<TrainingCenterDatabase>${TCX_FIRST}${TCX_SECOND}`,
    'malformed_xml',
  ],
  [
    'two concatenated files',
    `<gpx>${ROUTE}</gpx><gpx>${ROUTE}</gpx>`,
    'malformed_xml',
  ],
  ['another XML format', '<kml><Document/></kml>', 'unsupported_root'],
  ['one point', buildGpx(FIRST), 'too_few_points'],
  [
    'only waypoints',
    '<gpx><wpt lat="1" lon="1"/><wpt lat="2" lon="2"/></gpx>',
    'too_few_points',
  ],
  [
    'a treadmill recording',
    buildTcx('<Trackpoint/><Trackpoint/>'),
    'too_few_points',
  ],
  ['a decimal comma', GPX.replace('57.71', '57,71'), 'invalid_coordinates'],
  [
    'a latitude beyond 90',
    GPX.replace('57.71', '157.71'),
    'invalid_coordinates',
  ],
])('refuses %s', (_description, text, expectedCode) => {
  expect(() => parseText(text)).toThrow(expectedCode);
});
