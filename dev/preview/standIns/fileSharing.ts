import type {Dependencies} from '../../../types/dependencies';

/** Files are held in memory, and sharing one downloads it. */
export function createBrowserFileSharing(): Pick<
  Dependencies,
  'files' | 'shareSheet'
> {
  const base64ContentByPath = new Map<string, string>();
  return {
    files: {
      async writeExportFile(fileName, base64Content) {
        base64ContentByPath.set(fileName, base64Content);
        return fileName;
      },
      removeExportFiles: async () => base64ContentByPath.clear(),
    },
    shareSheet: {
      async shareFile(filePath, mimeType) {
        const base64Content = base64ContentByPath.get(filePath);
        if (base64Content === undefined) {
          throw new Error(`No file exists at filePath "${filePath}"`);
        }
        const anchor = document.createElement('a');
        anchor.href = `data:${mimeType};base64,${base64Content}`;
        anchor.download = filePath;
        anchor.click();
      },
    },
  };
}
