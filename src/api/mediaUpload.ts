import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import type { Services } from '../services';
import type { LocalFile } from '../services/files';
import { generatedApi, type MediaKind, type UploadedMedia } from './generated';

const UPLOAD_TIMEOUT_MS = 120_000;

/** The generated endpoint sends JSON. This one sends a multipart body, with a longer timeout. */
export const { useUploadFileMutation } = generatedApi.injectEndpoints({
  endpoints: build => ({
    uploadFile: build.mutation<
      UploadedMedia,
      { file: LocalFile; kind: MediaKind }
    >({
      async queryFn({ file, kind }, api, _extraOptions, sendRequest) {
        const { fileSystem } = api.extra as Services;
        const body = await fileSystem.createUploadBody(file);
        body.append('kind', kind);
        const result = await sendRequest({
          url: '/media',
          method: 'POST',
          body,
          timeout: UPLOAD_TIMEOUT_MS,
        });
        return result as
          { data: UploadedMedia } | { error: FetchBaseQueryError };
      },
    }),
  }),
});
