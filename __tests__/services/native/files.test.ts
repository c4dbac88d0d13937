import { pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeDocumentPicker } from '../../../src/services/native/documentPicker';
import { nativeFileSystem } from '../../../src/services/native/fileSystem';
import { nativePhotoPicker } from '../../../src/services/native/photoPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-file-access', () => ({
  FileSystem: { readFile: jest.fn(), stat: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

describe('document picker', () => {
  it('returns the picked file', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'run.gpx', size: 12 }]);
    expect(await nativeDocumentPicker.pickFile()).toEqual({
      uri: 'content://1',
      name: 'run.gpx',
      sizeBytes: 12,
    });
  });

  it('reads the size when the provider reports none', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, size: null }]);
    FileSystem.stat.mockResolvedValue({ size: 34 });
    expect((await nativeDocumentPicker.pickFile()).sizeBytes).toBe(34);
  });

  it('returns null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await nativeDocumentPicker.pickFile()).toBeNull();
  });

  it('rejects on any other error', async () => {
    pick.mockRejectedValue(new Error('unable to open'));
    await expect(nativeDocumentPicker.pickFile()).rejects.toThrow(
      'unable to open',
    );
  });
});

describe('photo picker', () => {
  it('returns at most maxCount photos', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        { uri: 'file:///1', fileName: '1.png', type: 'image/png' },
        { uri: 'file:///2' },
      ],
    });
    expect(await nativePhotoPicker.pickPhotos(1)).toEqual([
      { uri: 'file:///1', name: '1.png', mimeType: 'image/png' },
    ]);
  });

  it('returns no photos on cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await nativePhotoPicker.pickPhotos(1)).toEqual([]);
  });

  it('rejects on an error code', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    await expect(nativePhotoPicker.pickPhotos(1)).rejects.toThrow('permission');
  });
});

describe('file system', () => {
  it('reads bytes that are not UTF-8', async () => {
    FileSystem.readFile.mockResolvedValue('//48AA==');
    expect([...(await nativeFileSystem.readBytes('file:///1'))]).toEqual([
      0xff, 0xfe, 0x3c, 0,
    ]);
  });

  it('describes the file part as React Native expects', async () => {
    const appendPart = jest.spyOn(FormData.prototype, 'append');
    await nativeFileSystem.createUploadBody({
      uri: 'file:///1',
      name: '1.jpg',
      mimeType: 'image/jpeg',
    });
    expect(appendPart).toHaveBeenCalledWith('file', {
      uri: 'file:///1',
      name: '1.jpg',
      type: 'image/jpeg',
    });
  });
});
