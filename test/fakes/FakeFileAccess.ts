import type { Clock } from '@/platform/clock/clock';
import type {
  FileAccess,
  FileDescription,
  OutputFile,
  PickedFile,
} from '@/platform/files/fileAccess';

export interface SharedFile extends FileDescription {
  text: string;
}

export function buildPickedFile(content: string | Uint8Array, name = 'export.csv'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export class FakeFileAccess implements FileAccess {
  /** The result of `pickFile`; null models a cancelled picker. */
  nextPickedFile: PickedFile | null = null;
  readonly sharedFiles: SharedFile[] = [];
  /** The name of the output file in the cache. */
  cachedFileName: string | null = null;
  isDiskFull = false;

  constructor(readonly clock: Clock) {}

  async pickFile(): Promise<PickedFile | null> {
    return this.nextPickedFile;
  }

  createOutputFile(description: FileDescription): OutputFile {
    let text = '';
    this.cachedFileName = description.name;
    return {
      appendText: (addedText) => {
        if (this.isDiskFull) throw new Error(`Injected write failure for ${description.name}`);
        text += addedText;
      },
      share: async () => void this.sharedFiles.push({ ...description, text }),
      discard: () => this.clearCache(),
    };
  }

  clearCache(): void {
    this.cachedFileName = null;
  }
}
