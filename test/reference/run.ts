import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { CreateReferenceChecks } from './referenceCheck';

/** Runs every *.reference.ts file of this directory against the real traces and export files. */

const USAGE = 'Usage: npm run test:reference -- DATA_DIRECTORY [FILE_NAME_FILTER]';

const counts = { passed: 0, failed: 0 };

function reportFailure(name: string, error: unknown) {
  counts.failed += 1;
  console.log(`FAIL ${name}\n${error instanceof Error ? error.stack : String(error)}`);
}

async function runReferenceFile(fileName: string, dataDirectory: string) {
  const referenceModule: { createChecks: CreateReferenceChecks } = await import(
    pathToFileURL(path.join(__dirname, fileName)).href
  );
  for (const check of await referenceModule.createChecks(dataDirectory)) {
    const name = `${fileName}: ${check.name}`;
    try {
      await check.run();
      counts.passed += 1;
      console.log(`ok   ${name}`);
    } catch (error) {
      reportFailure(name, error);
    }
  }
}

async function runReferenceFiles(dataDirectory: string | undefined, fileNameFilter = '') {
  if (dataDirectory === undefined || !existsSync(dataDirectory)) {
    console.error(`DATA_DIRECTORY is missing or does not exist.\n${USAGE}`);
    process.exit(2);
  }
  const fileNames = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.reference.ts') && fileName.includes(fileNameFilter))
    .sort();
  for (const fileName of fileNames) {
    await runReferenceFile(fileName, path.resolve(dataDirectory)).catch((error) =>
      reportFailure(fileName, error),
    );
  }
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  process.exit(counts.failed === 0 && counts.passed > 0 ? 0 : 1);
}

void runReferenceFiles(process.argv[2], process.argv[3]);
