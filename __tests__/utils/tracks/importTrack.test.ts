import { addElevations } from '../../../src/utils/tracks/addElevations';
import { importTrack } from '../../../src/utils/tracks/importTrack';
import { buildGpx, buildTrackPoint } from '../../support/factories/routes';

const FILE = { uri: 'file:///run', name: 'run.gpx', sizeBytes: 300 };

function createFileSystem(text = buildGpx()) {
  return { readBytes: jest.fn(async () => new TextEncoder().encode(text)) };
}

describe('importTrack', () => {
  it('accepts an upper-case extension', async () => {
    const track = await importTrack(
      { ...FILE, name: 'RUN.GPX' },
      createFileSystem(),
    );

    expect(track.points).toHaveLength(2);
  });

  it('names an unnamed track after its file', async () => {
    const fileSystem = createFileSystem(buildGpx().replace('Skatås åttan', ''));

    expect((await importTrack(FILE, fileSystem)).name).toBe('run');
  });

  it('refuses another extension', async () => {
    await expect(
      importTrack({ ...FILE, name: 'run.fit' }, createFileSystem()),
    ).rejects.toThrow('unsupported_extension');
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const fileSystem = createFileSystem();

    await expect(
      importTrack({ ...FILE, sizeBytes: 10 * 1024 * 1024 + 1 }, fileSystem),
    ).rejects.toThrow('too_large');
    expect(fileSystem.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a track whose points coincide', async () => {
    const fileSystem = createFileSystem(buildGpx(buildTrackPoint(0).repeat(2)));

    await expect(importTrack(FILE, fileSystem)).rejects.toThrow(
      'zero_distance',
    );
  });
});

describe('addElevations', () => {
  const points = Array.from({ length: 1000 }, (_, index) => ({
    lat: (index / 999) ** 2,
    lng: 0,
  }));

  it('looks up 256 positions in one request', async () => {
    const lookUpElevations = jest.fn(async samples => samples.map(() => 5));

    await addElevations(points, lookUpElevations);

    expect(
      lookUpElevations.mock.calls.map(([samples]) => samples.length),
    ).toEqual([256]);
  });

  it('interpolates between the samples by distance', async () => {
    const result = await addElevations(points, async samples =>
      samples.map(({ lat }) => 1000 * lat),
    );

    expect(result[500].elevationM).toBeCloseTo(1000 * points[500].lat);
  });

  it('leaves elevations null where the server has no data', async () => {
    const result = await addElevations(points, async samples =>
      samples.map(() => null),
    );

    expect(result.filter(point => point.elevationM !== null)).toEqual([]);
  });
});
