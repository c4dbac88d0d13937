// The route requests that can carry megabytes, with a longer timeout than the generated ones.
import { generatedApi, type RouteDetail, type RouteInput } from './generated';

const TRANSFER_TIMEOUT_MS = 120_000;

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
          body,
          timeout: TRANSFER_TIMEOUT_MS,
        }),
        invalidatesTags: ['routes'],
      }),
    }),
  });
