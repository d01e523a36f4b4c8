export interface PickedFile {
  name: string;
  /** Known before the read, so that an oversized file is never loaded. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
