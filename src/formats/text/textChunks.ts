import type { PickedFile } from '@/platform/files/fileAccess';

import { FileRefusal } from './fileRefusal';

/** Parsing one chunk takes a few milliseconds without a JIT compiler. */
const CHUNK_BYTES = 16 * 1024;
const SIGNATURE_BYTES = 32;
export const MEGABYTE = 1_000_000;

/** Receives the completed fraction. It may yield to the event loop, or reject to cancel the work. */
export type ReportProgress = (fraction: number) => Promise<void>;

const SAVE_AS_UTF8_ADVICE =
  'Choose the original export, or save it from your spreadsheet as “CSV UTF-8”.';

/** `pattern` matches the first `SIGNATURE_BYTES` in hexadecimal. These only select a message. */
const REFUSED_SIGNATURES = [
  {
    pattern: /^(504b0304|d0cf11e0)/,
    message:
      'This is a spreadsheet workbook or a ZIP archive. Save the workbook as “CSV UTF-8”, or unpack the archive, and choose that file.',
  },
  {
    pattern: /^25504446/,
    message: 'This is a PDF report. Export your data as a CSV file and choose that instead.',
  },
  {
    // A byte order mark, ASCII characters in two bytes each, or a comma in two bytes.
    pattern: /^(fffe|feff|(..00){4}|(00..){4}|(....)*2c00)/,
    message:
      'This file is UTF-16 text, which Evenday cannot read. Export it again, or open it in a spreadsheet and save it as “CSV UTF-8”.',
  },
];

/** Refuses an empty, oversized or binary file. An oversized file is not read at all. */
export async function validateTextFile(file: PickedFile, maxSizeBytes: number, sizeAdvice: string) {
  if (file.sizeBytes > maxSizeBytes) {
    const sizeMegabytes = Math.ceil(file.sizeBytes / MEGABYTE);
    throw new FileRefusal(
      `This file is ${sizeMegabytes} MB and the limit is ${maxSizeBytes / MEGABYTE} MB. ${sizeAdvice}`,
    );
  }
  if (file.sizeBytes === 0) {
    throw new FileRefusal('This file is empty. Download it again and choose the new copy.');
  }
  const signature = Array.from(await file.readBytes(0, SIGNATURE_BYTES), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const refusal = REFUSED_SIGNATURES.find(({ pattern }) => pattern.test(signature));
  if (refusal) throw new FileRefusal(refusal.message);
}

/** Yields the text of `file` in order, without a byte order mark and with LF line endings. */
export async function* readTextChunks(
  file: PickedFile,
  reportProgress?: ReportProgress,
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let pendingReturns = '';
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    await reportProgress?.(offset / file.sizeBytes);
    const bytes = await file.readBytes(offset, CHUNK_BYTES);
    const hasMore = offset + CHUNK_BYTES < file.sizeBytes;
    let text: string;
    try {
      text = pendingReturns + decoder.decode(bytes, { stream: hasMore });
    } catch {
      throw new FileRefusal(`This file is not UTF-8 text. ${SAVE_AS_UTF8_ADVICE}`);
    }
    // A trailing CR can belong to a CR LF or CR CR LF that the next chunk completes.
    pendingReturns = hasMore ? /\r*$/.exec(text.slice(-2))![0] : '';
    yield text.slice(0, text.length - pendingReturns.length).replace(/\r\r?\n|\r/g, '\n');
  }
}

/** The first chunk of `file`, which is enough to recognise its format. */
export async function readLeadingText(file: PickedFile): Promise<string> {
  const { value = '' } = await readTextChunks(file).next();
  return value;
}

/** Yields each non-blank line of `chunks`. */
export async function* readLines(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let pendingText = '';
  for await (const chunk of chunks) {
    const lines = chunk.split('\n');
    lines[0] = pendingText + lines[0];
    pendingText = lines.pop()!;
    yield* lines.filter((line) => line.trim() !== '');
  }
  if (pendingText.trim() !== '') yield pendingText;
}
