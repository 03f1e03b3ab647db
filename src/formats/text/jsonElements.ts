import { EXPORT_AGAIN_ADVICE, FileRefusal } from './fileRefusal';

/** Text that has not parsed at this length is taken to be malformed. */
const MAX_PENDING_LENGTH = 256 * 1024;

/** Returns undefined when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createSyntaxRefusal(): FileRefusal {
  return new FileRefusal(
    `This file is not valid JSON: it is incomplete or has been edited. ${EXPORT_AGAIN_ADVICE}`,
  );
}

/**
 * Yields the elements of a JSON array of objects in batches, because one `JSON.parse` of a large
 * file would block the UI. The pending text is cut before its last "{". It parses as an array only
 * when that brace starts an element; otherwise the next chunk offers another cut.
 */
export async function* readJsonArrayBatches(
  chunks: AsyncIterable<string>,
): AsyncGenerator<unknown[]> {
  let pendingText = '';
  for await (const chunk of chunks) {
    pendingText += chunk;
    const cutIndex = pendingText.lastIndexOf('{');
    const elements = parseJson(`${pendingText.slice(0, Math.max(0, cutIndex))}null]`);
    if (Array.isArray(elements)) {
      yield elements.slice(0, -1);
      pendingText = `[${pendingText.slice(cutIndex)}`;
    }
    if (pendingText.length > MAX_PENDING_LENGTH) throw createSyntaxRefusal();
  }
  const elements = parseJson(pendingText);
  if (!Array.isArray(elements)) throw createSyntaxRefusal();
  yield elements;
}
