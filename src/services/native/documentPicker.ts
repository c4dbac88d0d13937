import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import type { DocumentPicker } from '../files';

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile() {
    try {
      // No type filter: most providers report no MIME type for GPX and TCX, which hides them.
      const [{ uri, name, size }] = await pick();
      return {
        uri,
        name: name ?? '',
        sizeBytes: size ?? (await FileSystem.stat(uri)).size,
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
