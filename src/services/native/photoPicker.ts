import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../files';

const MAX_EDGE_PX = 2048;

/** Uses the system's photo picker, which needs no permission. */
export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_EDGE_PX,
      maxHeight: MAX_EDGE_PX,
      quality: 0.9,
      // Converts HEIC, which the server does not decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary: ${errorCode}: ${errorMessage}`);
    }
    // Android's picker ignores selectionLimit before Android 13.
    return assets
      .flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }) =>
        uri ? [{ uri, name: fileName, mimeType: type }] : [],
      )
      .slice(0, maxCount);
  },
};
