import { fromBase64 } from '@exodus/bytes/base64.js';
import { FileSystem as FileAccess } from 'react-native-file-access';
import type { FileSystem } from '../files';

export const nativeFileSystem: FileSystem = {
  async readBytes(uri) {
    return fromBase64(await FileAccess.readFile(uri, 'base64'));
  },
  async createUploadBody({ uri, name, mimeType }) {
    const body = new FormData();
    // React Native streams a part that has a uri from disk.
    body.append('file', { uri, name, type: mimeType });
    return body;
  },
};
