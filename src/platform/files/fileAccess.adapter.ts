import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CoreAdapters } from '../adapters';
import type { FileAccess, FileDescription, OutputFile, PickedFile } from './fileAccess';

const OUTPUT_DIRECTORY_NAME = 'exports';
/** The cache directory into which expo-document-picker copies the picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

async function pickFile(): Promise<PickedFile | null> {
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  // Document providers report inconsistent MIME types for CSV, so no type is filtered out.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

function createOutputFile({ name, mimeType, uti }: FileDescription): OutputFile {
  deleteCacheDirectory(OUTPUT_DIRECTORY_NAME);
  const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  return {
    appendText: (text) => file.write(text, { append: true }),
    // The file is kept: on Android the receiving app can read it after this promise resolves.
    share: () => shareAsync(file.uri, { mimeType, UTI: uti }),
    discard: () => deleteCacheDirectory(OUTPUT_DIRECTORY_NAME),
  };
}

export function createNativeFileAccess(_core: CoreAdapters): FileAccess {
  return {
    pickFile,
    createOutputFile,
    clearCache() {
      deleteCacheDirectory(OUTPUT_DIRECTORY_NAME);
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    },
  };
}
