import { Dirs, FileSystem } from 'react-native-file-access';
import NativeShare from 'react-native-share';
import type { Share } from '../sharing';

// Path separators, and the characters that delimit or escape the parts of a file URL.
const RESERVED_CHARACTERS = /[/\\:?#%\s]/g;

export const nativeShare: Share = {
  async shareLink({ title, message, url }) {
    // The library treats a url option that is not http(s) as a file, so the message carries it.
    await NativeShare.open({
      title,
      subject: title,
      message: `${message}\n${url}`,
      failOnCancel: false,
    });
  },
  async shareFile({ fileName, mimeType, content }) {
    const filePath = `${Dirs.CacheDir}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
    await FileSystem.writeFile(filePath, content);
    await NativeShare.open({
      url: encodeURI(`file://${filePath}`),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
