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
  if (entries.length === 0) throw new TrackFileError('no_track_files');
  return entries.map((entry) => ({
    name: entry.name,
    readContent: () => readZipEntry(source, entry, yieldControl),
  }));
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
  async function reportFileError(fileName, read) {
    try {
      await read();
    } catch (error) {
      if (!(error instanceof TrackFileError)) throw error;
      await onItem({ fileName, error });
    }
  }

  async function readFile({ name, readContent }) {
    const items = await parseTrackFile(await readContent(), yieldControl);
    for (const item of items) await onItem({ fileName: name, ...item });
  }

  await reportFileError(source.name, async () => {
    const files = await listTrackFiles(source, yieldControl);
    for (const [fileIndex, file] of files.entries()) {
      onFileStart({ fileName: file.name, fileIndex, fileCount: files.length });
      await yieldControl();
      await reportFileError(file.name, () => readFile(file));
    }
  });
}
