/** A file that the user picked. It stays readable until the next pick or `clearCache`. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Returns at most `length` bytes from `offset`; fewer only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileDescription {
  name: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

/** A temporary file that is written in parts and then shared or discarded. */
export interface OutputFile {
  /** Appends `text` as UTF-8. */
  appendText(text: string): void;
  /** Resolves when the share sheet closes. The system does not report whether it was cancelled. */
  share(): Promise<void>;
  discard(): void;
}

export interface FileAccess {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the previous output file, so that the cache holds at most one. */
  createOutputFile(description: FileDescription): OutputFile;
  /** Deletes the output file and the copy of the picked file. */
  clearCache(): void;
}
