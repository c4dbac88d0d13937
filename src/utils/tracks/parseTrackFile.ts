import type { Element, Node } from '@xmldom/xmldom';
import type { TrackPoint } from '../routeMetrics';
import { parseXml } from './parseXml';
import { TrackFileError } from './TrackFileError';

const MIN_POINT_COUNT = 2;
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

export interface Track {
  /** The name in the file, if it has one. */
  name: string | null;
  points: TrackPoint[];
}

type Text = string | null | undefined;

function findChild(parent: Node | null, localName: string): Node | null {
  let child = parent?.firstChild ?? null;
  while (child && child.localName !== localName) {
    child = child.nextSibling;
  }
  return child;
}

function getChildText(parent: Node | null, localName: string): Text {
  return findChild(parent, localName)?.textContent;
}

/** Returns the descendants named localName in document order, without searching inside them. */
function findElements(root: Node, localName: string): Element[] {
  const elements: Element[] = [];
  const pendingNodes = [root];
  for (let node = pendingNodes.pop(); node; node = pendingNodes.pop()) {
    if (node.localName === localName) {
      elements.push(node as Element);
      continue;
    }
    for (let child = node.lastChild; child; child = child.previousSibling) {
      pendingNodes.push(child);
    }
  }
  return elements;
}

function parseElevationM(text: Text): number | null {
  const elevationM = text?.trim() ? Number(text) : NaN;
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M
    ? elevationM
    : null;
}

/** Returns null for a point without both coordinates. */
function parsePoint(
  latText: Text,
  lngText: Text,
  elevationText: Text,
): TrackPoint | null {
  if (!latText?.trim() || !lngText?.trim()) {
    return null;
  }
  const lat = Number(latText);
  const lng = Number(lngText);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new TrackFileError(
      'invalid_coordinates',
      `lat="${latText}" and lng="${lngText}" are not decimal degrees`,
    );
  }
  return { lat, lng, elevationM: parseElevationM(elevationText) };
}

function readGpxPoints(root: Element, localName: string): TrackPoint[] {
  return findElements(root, localName)
    .map(element =>
      parsePoint(
        element.getAttribute('lat'),
        element.getAttribute('lon'),
        getChildText(element, 'ele'),
      ),
    )
    .filter(point => point !== null);
}

function readGpx(root: Element): Track {
  const trackPoints = readGpxPoints(root, 'trkpt');
  const hasTrack = trackPoints.length >= MIN_POINT_COUNT;
  return {
    name:
      getChildText(findChild(root, hasTrack ? 'trk' : 'rte'), 'name')?.trim() ||
      getChildText(findChild(root, 'metadata'), 'name')?.trim() ||
      null,
    points: hasTrack ? trackPoints : readGpxPoints(root, 'rtept'),
  };
}

function readTcx(root: Element): Track {
  const course = findChild(findChild(root, 'Courses'), 'Course');
  const points = findElements(root, 'Trackpoint')
    .map(element => {
      const position = findChild(element, 'Position');
      return parsePoint(
        getChildText(position, 'LatitudeDegrees'),
        getChildText(position, 'LongitudeDegrees'),
        getChildText(element, 'AltitudeMeters'),
      );
    })
    .filter(point => point !== null);
  return { name: getChildText(course, 'Name')?.trim() || null, points };
}

function readTrack(root: Element): Track {
  switch (root.localName) {
    case 'gpx':
      return readGpx(root);
    case 'TrainingCenterDatabase':
      return readTcx(root);
    default:
      throw new TrackFileError(
        'unsupported_root',
        `<${root.localName}> is not <gpx> or <TrainingCenterDatabase>`,
      );
  }
}

/** Parses a GPX or TCX file by the rules in docs/features/routes.md. Throws TrackFileError. */
export function parseTrackFile(bytes: Uint8Array): Track {
  const track = readTrack(parseXml(bytes));
  if (track.points.length < MIN_POINT_COUNT) {
    throw new TrackFileError(
      'too_few_points',
      `pointCount=${track.points.length} is less than ${MIN_POINT_COUNT}`,
    );
  }
  return track;
}
