// npm run --silent inspect:track -- FILE...: runs the app's importer and prints a JSON line a file.
// Exits 1 if any file is not readable.
import { readFile, stat } from 'node:fs/promises';
import { computeRouteMetrics } from '../../src/utils/routeMetrics';
import { importTrack } from '../../src/utils/tracks/importTrack';

function roundToCentimetres(lengthM: number | null): number | null {
  return lengthM === null ? null : Math.round(lengthM * 100) / 100;
}

async function inspectTrack(file: string): Promise<object> {
  try {
    const { points } = await importTrack(
      { uri: file, name: file, sizeBytes: (await stat(file)).size },
      { readBytes: uri => readFile(uri) },
    );
    const { distanceM, gainM, lossM } = computeRouteMetrics(points);
    return {
      file,
      pointCount: points.length,
      distanceM: roundToCentimetres(distanceM),
      gainM: roundToCentimetres(gainM),
      lossM: roundToCentimetres(lossM),
    };
  } catch (error) {
    process.exitCode = 1;
    return { file, error: (error as Error).message };
  }
}

async function inspectTracks(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run --silent inspect:track -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    console.log(JSON.stringify(await inspectTrack(file)));
  }
}

inspectTracks(process.argv.slice(2));
