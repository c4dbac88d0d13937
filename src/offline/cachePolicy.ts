import dayjs from 'dayjs';
import type { RunDetail } from '../api/generated';

// Coordinates can reveal the position, and results of typed text would crowd out the rest.
const UNCACHED_ARGUMENT = /(lat|lng|north|south|east|west|query)":/i;
// What a runner without a signal needs on the way to a joined run.
const ESSENTIAL_ENDPOINT_NAMES = ['getOwnProfile', 'ownRunPages'];

interface InfiniteData {
  pages: unknown[];
  pageParams: unknown[];
}

function isInfiniteData(data: unknown): data is InfiniteData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** cacheKey is RTK Query's: the endpoint name and the arguments as JSON. */
export function isCacheable(cacheKey: string): boolean {
  return !UNCACHED_ARGUMENT.test(cacheKey);
}

/** Returns data as JSON. Only the first page of a list is kept. */
export function serializeResponse(data: unknown): string {
  return JSON.stringify(
    isInfiniteData(data)
      ? {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        }
      : data,
  );
}

/** Returns retainUntil: the time of use, or a later one for data that must outlast browsing. */
export function getRetentionTime(endpointName: string, data: unknown): number {
  if (ESSENTIAL_ENDPOINT_NAMES.includes(endpointName)) {
    return dayjs().add(10, 'year').valueOf();
  }
  if (endpointName === 'getRun') {
    const { viewerStatus, startsAt } = data as RunDetail;
    if (viewerStatus !== 'none') {
      return Math.max(Date.now(), dayjs(startsAt).add(1, 'day').valueOf());
    }
  }
  return Date.now();
}
