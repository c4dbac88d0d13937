import type { MediaKind, UploadedMedia } from '../api/generated';
import { useUploadFileMutation } from '../api/mediaUpload';
import type { LocalFile } from '../services/files';

interface MediaUpload {
  /** Rejects with an error that getErrorMessage understands. */
  uploadFile(file: LocalFile, kind: MediaKind): Promise<UploadedMedia>;
}

export function useMediaUpload(): MediaUpload {
  const [startUpload] = useUploadFileMutation();
  return { uploadFile: (file, kind) => startUpload({ file, kind }).unwrap() };
}
