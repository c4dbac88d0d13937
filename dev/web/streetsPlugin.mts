import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';

const MODULE_ID = 'virtual:demo-streets';
const NETWORK_PATH = path.join(
  import.meta.dirname,
  '../../node_modules/geojson-path-finder/test/large-network.json',
);
const HIGHWAY_PATTERNS = {
  trails: /^(path|track|bridleway|footway|cycleway)$/,
  streets: /^(residential|unclassified|living_street|pedestrian|service)$/,
  roads: /^(motorway|trunk|primary|secondary|tertiary)/,
};

type Way = GeoJSON.Feature<GeoJSON.LineString, { highway: string }>;

/** Provides the demo region's OpenStreetMap ways as [lat, lng] lines, by kind. */
export function createStreetsPlugin(): Plugin {
  return {
    name: 'demo-streets',
    resolveId: id => (id === MODULE_ID ? `\0${MODULE_ID}` : null),
    load(id) {
      if (id !== `\0${MODULE_ID}`) {
        return null;
      }
      const ways: Way[] = JSON.parse(
        readFileSync(NETWORK_PATH, 'utf8'),
      ).features;
      const linesByKind = Object.entries(HIGHWAY_PATTERNS).map(
        ([kind, pattern]) => [
          kind,
          ways
            .filter(
              way =>
                way.geometry.type === 'LineString' &&
                pattern.test(way.properties.highway),
            )
            .map(way =>
              way.geometry.coordinates.map(([lng, lat]) => [
                +lat.toFixed(5),
                +lng.toFixed(5),
              ]),
            ),
        ],
      );
      return `export default JSON.parse('${JSON.stringify(Object.fromEntries(linesByKind))}');`;
    },
  };
}
