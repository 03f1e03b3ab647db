import { open } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { describeFirstSkippedRow, SKIP_REASONS } from '@/formats/import/parsedFile';
import { systemClock } from '@/platform/clock/systemClock.adapter';
import type { PickedFile } from '@/platform/files/fileAccess';

import { summarizeFile } from './summarizeFile';

const USAGE = 'Usage: npm run -s summarize -- FILE [--date-order dayFirst|monthFirst]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({ 'date-order': z.enum(['dayFirst', 'monthFirst']).optional() }),
});

/** Prints the summary to standard output and the skipped rows to standard error. */
async function printSummary(): Promise<void> {
  const options = { 'date-order': { type: 'string' } } as const;
  const args = argumentsSchema.safeParse(parseArgs({ options, allowPositionals: true })).data;
  if (!args) throw new Error(USAGE);

  const [filePath] = args.positionals;
  const handle = await open(filePath);
  try {
    const file: PickedFile = {
      name: filePath,
      sizeBytes: (await handle.stat()).size,
      async readBytes(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      },
    };
    const dateOrder = args.values['date-order'];
    const { summary, skippedRows } = await summarizeFile(file, systemClock, dateOrder);
    for (const skipped of skippedRows) {
      const position = describeFirstSkippedRow(skipped, summary.format);
      console.error(
        `Skipped ${skipped.count}: ${SKIP_REASONS[skipped.reason].label} (${position})`,
      );
    }
    console.log(JSON.stringify(summary));
  } finally {
    await handle.close();
  }
}

printSummary().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
