import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { getErrorCode, getErrorMessage } from '../api/errors';
import type { ErrorCode, Photo } from '../api/generated';
import type { LocalFile } from '../services/files';
import { useMediaUpload } from './useMediaUpload';
import { useMediaUrl } from './useMediaUrl';

// The server refuses the file itself, so sending it again cannot succeed.
const PERMANENT_ERROR_CODES: (ErrorCode | undefined)[] = [
  'invalid_image',
  'image_too_large',
  'payload_too_large',
];

type UploadState =
  | { status: 'uploading' }
  | { status: 'uploaded'; mediaId: string }
  | { status: 'failed'; message: string; retry: (() => void) | null };

export type PhotoUpload = { key: string; previewUri: string } & UploadState;

export interface PhotoUploads {
  items: PhotoUpload[];
  maxCount: number;
  /** The ids to save, in display order. Submit them only while isComplete. */
  photoIds: string[];
  /** Whether no upload is running or has failed. */
  isComplete: boolean;
  /** Whether the photos differ from initialPhotos. */
  isChanged: boolean;
  /** With maxCount=1, the new file replaces the current photo. */
  addFiles(files: LocalFile[]): void;
  removePhoto(key: string): void;
}

/** Holds the photos of a form and uploads each one as it is added. PhotoField displays them. */
export function usePhotoUploads(
  initialPhotos: Photo[] = [],
  maxCount = 1,
): PhotoUploads {
  const getMediaUrl = useMediaUrl();
  const { uploadFile } = useMediaUpload();
  const [items, setItems] = useState<PhotoUpload[]>(() =>
    initialPhotos.map(({ id, url }) => ({
      key: id,
      previewUri: getMediaUrl(url),
      status: 'uploaded',
      mediaId: id,
    })),
  );

  async function uploadPhoto(key: string, file: LocalFile): Promise<void> {
    const setUploadState = (state: UploadState) =>
      setItems(current =>
        current.map(item =>
          item.key === key ? { key, previewUri: file.uri, ...state } : item,
        ),
      );

    setUploadState({ status: 'uploading' });
    try {
      const { id } = await uploadFile(file, 'photo');
      setUploadState({ status: 'uploaded', mediaId: id });
    } catch (error) {
      const isPermanent = PERMANENT_ERROR_CODES.includes(getErrorCode(error));
      setUploadState({
        status: 'failed',
        message: getErrorMessage(error),
        retry: isPermanent ? null : () => uploadPhoto(key, file),
      });
    }
  }

  function addFile(file: LocalFile): void {
    const item: PhotoUpload = {
      key: nanoid(),
      previewUri: file.uri,
      status: 'uploading',
    };
    setItems(current => (maxCount === 1 ? [item] : [...current, item]));
    uploadPhoto(item.key, file);
  }

  const photoIds = items.flatMap(item =>
    item.status === 'uploaded' ? [item.mediaId] : [],
  );
  return {
    items,
    maxCount,
    photoIds,
    isComplete: photoIds.length === items.length,
    isChanged:
      items.map(({ key }) => key).join() !==
      initialPhotos.map(({ id }) => id).join(),
    addFiles: files => files.forEach(addFile),
    removePhoto: key =>
      setItems(current => current.filter(item => item.key !== key)),
  };
}
