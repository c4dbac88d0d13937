export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedDocument | null>;
}

export interface PhotoPicker {
  /** Opens the gallery. Resolves to an empty array if the user cancels. */
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
}

export interface FileSystem {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns a multipart body whose part named "file" is file. */
  createUploadBody(file: LocalFile): Promise<FormData>;
}
