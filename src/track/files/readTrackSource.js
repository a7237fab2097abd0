import { parseTrackFile } from './parseTrackFile';
import { readRange } from './readRange';
import { MAX_ARCHIVE_SIZE_GB, TrackFileError } from './TrackFileError';
import { isZipArchive, listZipEntries, readZipEntry } from './zip';

const SIGNATURE_BYTES = 4;

// macOS adds a metadata entry named `._<name>` for each file.
const TRACK_FILE_NAME = /^(?!\._).*\.((gpx|tcx|fit)(\.gz)?|zip)$/i;

async function listTrackFiles(source, yieldControl) {
  const { name, sizeBytes } = source;
  const signature = await readRange(source, 0, Math.min(sizeBytes, SIGNATURE_BYTES));
  if (!isZipArchive(signature))
    return [{ name, readContent: () => readRange(source, 0, sizeBytes) }];

  if (sizeBytes >= MAX_ARCHIVE_SIZE_GB * 1024 ** 3) throw new TrackFileError('archive_too_large');
  const entries = (await listZipEntries(source)).filter((entry) =>
    TRACK_FILE_NAME.test(entry.name),
  );
  return entries.map((entry) => ({
    name: entry.name,
    readContent: () => readZipEntry(source, entry, yieldControl),
  }));
}

async function readItems(file, yieldControl) {
  try {
    return await parseTrackFile(await file.readContent(), yieldControl);
  } catch (error) {
    if (error instanceof TrackFileError) return [{ error }];
    throw error;
  }
}

/**
 * Reads a track file, or each track file of a ZIP archive in turn. Each `FileItem` is passed to
 * `onItem` with its `fileName`, and awaited. `onFileStart` receives `{ fileName, fileIndex, fileCount }`.
 *
 * @param {import('./readRange').TrackSource} source
 */
export async function readTrackSource(
  source,
  { onItem, onFileStart = () => {}, yieldControl = () => {} },
) {
  // An archive that cannot be listed is reported like a file that cannot be read.
  const files = await listTrackFiles(source, yieldControl).catch((error) => [
    { name: source.name, readContent: () => Promise.reject(error) },
  ]);
  let itemCount = 0;
  for (const [fileIndex, file] of files.entries()) {
    onFileStart({ fileName: file.name, fileIndex, fileCount: files.length });
    await yieldControl();
    for (const item of await readItems(file, yieldControl)) {
      // A watch's account export holds thousands of FIT files of sleep and step counts.
      if (files.length > 1 && item.error?.code === 'not_activity') continue;
      await onItem({ fileName: file.name, ...item });
      itemCount += 1;
    }
  }
  if (itemCount === 0)
    await onItem({ fileName: source.name, error: new TrackFileError('no_track_files') });
}
