import type {
  DocumentPicker,
  FileSystem,
  PhotoPicker,
} from '../../src/services/files';

function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = isMultiple;
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickFile() {
    const [file] = await chooseFiles('', false);
    return file
      ? {
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        }
      : null;
  },
};

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const files = await chooseFiles('image/*', maxCount > 1);
    return files.slice(0, maxCount).map(file => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
    }));
  },
};

export const browserFileSystem: FileSystem = {
  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  async createUploadBody({ uri, name, mimeType }) {
    const response = await fetch(uri);
    const body = new FormData();
    body.append(
      'file',
      new File([await response.blob()], name, { type: mimeType }),
    );
    return body;
  },
};
