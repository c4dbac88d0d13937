// The route requests that can carry megabytes, with a longer timeout than the generated ones.
import {
  generatedApi,
  type RouteDetail,
  type RouteInput,
  type TrackPoint,
} from './generated';

const TRANSFER_TIMEOUT_MS = 120_000;

/** Rounds to about 1 cm, which bounds the size of a point in the request. */
export function roundPoint({ lat, lng, elevationM }: TrackPoint): TrackPoint {
  return {
    lat: Math.round(lat * 1e7) / 1e7,
    lng: Math.round(lng * 1e7) / 1e7,
    elevationM: elevationM === null ? null : Math.round(elevationM * 100) / 100,
  };
}

export const { useDownloadGpxMutation, useSaveRouteMutation } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      // A mutation, so that the file stays out of the persisted query cache.
      downloadGpx: build.mutation<string, { routeId: string }>({
        query: ({ routeId }) => ({
          url: `/routes/${routeId}/gpx`,
          responseHandler: 'content-type',
          timeout: TRANSFER_TIMEOUT_MS,
        }),
      }),
      saveRoute: build.mutation<RouteDetail, RouteInput>({
        query: body => ({
          url: '/routes',
          method: 'POST',
          body: { ...body, points: body.points.map(roundPoint) },
          timeout: TRANSFER_TIMEOUT_MS,
        }),
        invalidatesTags: ['routes'],
      }),
    }),
  });
