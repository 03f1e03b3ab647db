/** A file that cannot be used. `message` is shown to the user: it names the cause and the remedy. */
export class FileRefusal extends Error {
  override name = 'FileRefusal';
}

export const EXPORT_AGAIN_ADVICE = 'Export the file again and choose it without editing it.';
