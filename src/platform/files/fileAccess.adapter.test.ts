import { getDocumentAsync } from 'expo-document-picker';
import type { Directory, File, FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createNativeFileAccess } from './fileAccess.adapter';

type MockDirectory = Pick<Directory, 'exists' | 'delete'>;
type MockFile = Pick<File, 'uri' | 'size' | 'create' | 'write' | 'open'>;

const mockFiles = new Map<string, string>();
const mockOpenHandles = new Set<FileHandle>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FakeDirectory implements MockDirectory {
    private readonly uris: string[];

    constructor(...segments: string[]) {
      this.uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(`${segments.join('/')}/`));
    }

    get exists() {
      return this.uris.length > 0;
    }

    delete() {
      if (!this.exists) throw new Error('Directory does not exist');
      this.uris.forEach((uri) => mockFiles.delete(uri));
    }
  }

  class FakeFile implements MockFile {
    readonly uri: string;

    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }

    get size() {
      return mockFiles.get(this.uri)!.length;
    }

    create: File['create'] = (options) => {
      if (mockFiles.has(this.uri) || !options?.intermediates)
        throw new Error(`Cannot create ${this.uri}`);
      mockFiles.set(this.uri, '');
    };

    write: File['write'] = (content, options) => {
      mockFiles.set(this.uri, (options?.append ? mockFiles.get(this.uri)! : '') + content);
    };

    open(): FileHandle {
      const handle: FileHandle = {
        offset: 0,
        size: this.size,
        readBytes: (length) =>
          new TextEncoder()
            .encode(mockFiles.get(this.uri))
            .slice(handle.offset!, handle.offset! + length),
        writeBytes: jest.fn(),
        close: () => void mockOpenHandles.delete(handle),
      };
      mockOpenHandles.add(handle);
      return handle;
    }
  }

  return {
    Directory: FakeDirectory,
    File: FakeFile,
    FileMode: { ReadOnly: 'r' },
    Paths: { cache: 'file:///cache' },
  };
});

const CSV_DESCRIPTION = {
  name: 'a.csv',
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
};
const fileAccess = createNativeFileAccess(createFakeAdapters());

/** The picker copies the chosen file into its cache directory under a new name. */
function pickFileWith(content: string) {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    const uri = `file:///cache/DocumentPicker/${content}.csv`;
    mockFiles.set(uri, content);
    return { canceled: false, assets: [{ name: 'export.csv', uri, lastModified: 0 }] };
  });
  return fileAccess.pickFile();
}

beforeEach(() => mockFiles.clear());

describe('native FileAccess', () => {
  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await fileAccess.pickFile()).toBeNull();
  });

  it('gives the original name, and the size even when the picker reports none', async () => {
    expect(await pickFileWith('abcdef')).toMatchObject({ name: 'export.csv', sizeBytes: 6 });
  });

  it('reads a range of bytes and leaves no handle open', async () => {
    const file = await pickFileWith('abcdef');
    expect(new TextDecoder().decode(await file!.readBytes(2, 3))).toBe('cde');
    expect(mockOpenHandles.size).toBe(0);
  });

  it('keeps only the copy of the last picked file', async () => {
    await pickFileWith('first');
    await pickFileWith('second');
    expect([...mockFiles.values()]).toEqual(['second']);
  });

  it('shares the appended text with its type', async () => {
    const file = fileAccess.createOutputFile(CSV_DESCRIPTION);
    file.appendText('one,');
    file.appendText('two');
    await file.share();
    expect([...mockFiles]).toEqual([['file:///cache/exports/a.csv', 'one,two']]);
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/a.csv', {
      mimeType: 'text/csv',
      UTI: CSV_DESCRIPTION.uti,
    });
  });

  it('keeps only the last output file', () => {
    fileAccess.createOutputFile(CSV_DESCRIPTION);
    fileAccess.createOutputFile({ ...CSV_DESCRIPTION, name: 'b.csv' });
    expect([...mockFiles.keys()]).toEqual(['file:///cache/exports/b.csv']);
  });

  it('clears its own files from the cache and no others', async () => {
    mockFiles.set('file:///cache/fonts/a.ttf', '');
    await pickFileWith('picked');
    fileAccess.createOutputFile(CSV_DESCRIPTION);
    fileAccess.clearCache();
    expect([...mockFiles.keys()]).toEqual(['file:///cache/fonts/a.ttf']);
  });
});
