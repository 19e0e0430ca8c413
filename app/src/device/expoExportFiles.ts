import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFiles } from './device';

// Resolved on each use: the absolute path of the app's container changes with iOS app updates.
function openExportDirectory(): Directory {
  const directory = new Directory(Paths.document, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export const expoExportFiles: ExportFiles = {
  async downloadFile({ url, headers }, fileName) {
    // Downloading to the cache first keeps the previous export if the connection drops.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    const directory = openExportDirectory();
    for (const entry of directory.list()) {
      if (entry.name.endsWith(download.extension)) entry.delete();
    }
    await download.move(new File(directory, fileName));
  },
  shareFile: (fileName, mimeType) =>
    shareAsync(new File(openExportDirectory(), fileName).uri, { mimeType }),
  deleteAllFiles: () => openExportDirectory().delete(),
};
