import type { FileAccess, FileDescription, OutputFile } from '@/platform/files/fileAccess';

/** Writes a file and opens the share sheet. A file that was not completed is deleted. */
export async function writeAndShareFile(
  fileAccess: FileAccess,
  description: FileDescription,
  writeContent: (file: OutputFile) => Promise<void>,
): Promise<void> {
  const file = fileAccess.createOutputFile(description);
  try {
    await writeContent(file);
    await file.share();
  } catch (error) {
    file.discard();
    throw error;
  }
}
