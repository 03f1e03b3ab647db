import type { FileAccess, PickedFile } from '@/platform/files/fileAccess';

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

let downloadUrl: string | null = null;

function revokeDownloadUrl(): void {
  if (downloadUrl !== null) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

/** Stands in for the document picker with a file chooser, and for the share sheet with a download. */
export const browserFileAccess: FileAccess = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? convertToPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  createOutputFile({ name, mimeType }) {
    revokeDownloadUrl();
    const parts: string[] = [];
    return {
      appendText: (text) => void parts.push(text),
      async share() {
        downloadUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        const link = document.createElement('a');
        link.href = downloadUrl;
        link.download = name;
        link.click();
      },
      discard: () => void parts.splice(0),
    };
  },

  clearCache: revokeDownloadUrl,
};
