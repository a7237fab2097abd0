import { createBoundedBuffer, MAX_FILE_SIZE_BYTES } from './decompression';
import { isZipArchive, parseTrackFile } from './parseTrackFile';
import { MAX_ARCHIVE_SIZE_GB, TrackFileError } from './TrackFileError';
import { createZipReader } from './zip';

const CHUNK_BYTES = 256 * 1024;

/**
 * @typedef {object} TrackSource
 * @property {string} name
 * @property {number} [sizeBytes]
 * @property {(range: { offset: number, length: number }) => Promise<Uint8Array>} readBytes
 *   Resolves no bytes at the end of the file.
 */

function readChunk(source, offset) {
  return source.readBytes({ offset, length: CHUNK_BYTES });
}

async function readWholeFile(source, firstChunk) {
  if (source.sizeBytes > MAX_FILE_SIZE_BYTES) throw new TrackFileError('too_large');
  const buffer = createBoundedBuffer();
  let offset = 0;
  let chunk = firstChunk;
  while (chunk.length > 0 && !buffer.isOverLimit()) {
    buffer.append(chunk);
    offset += chunk.length;
    chunk = await readChunk(source, offset);
  }
  return buffer.getBytes();
}

/** Runs `read`, and reports its `TrackFileError` as an item of `fileName`. */
async function reportFileError(fileName, onItem, read) {
  try {
    await read();
  } catch (error) {
    if (!(error instanceof TrackFileError)) throw error;
    await onItem({ fileName, error });
  }
}

function readFileItems({ name, readContent }, { onItem, yieldControl }) {
  return reportFileError(name, onItem, async () => {
    const items = await parseTrackFile(await readContent(), yieldControl);
    for (const item of items) await onItem({ fileName: name, ...item });
  });
}

async function readArchiveItems(source, firstChunk, callbacks) {
  if (source.sizeBytes >= MAX_ARCHIVE_SIZE_GB * 1024 ** 3)
    throw new TrackFileError('archive_too_large');
  const readEntries = createZipReader(callbacks.yieldControl);
  let entryCount = 0;
  let offset = 0;
  let chunk = firstChunk;
  while (chunk.length > 0) {
    offset += chunk.length;
    const nextChunk = await readChunk(source, offset);
    for (const entry of readEntries(chunk, nextChunk.length === 0)) {
      await readFileItems(entry, callbacks);
      entryCount += 1;
    }
    callbacks.onProgress(offset);
    await callbacks.yieldControl();
    chunk = nextChunk;
  }
  if (entryCount === 0) throw new TrackFileError('no_track_files');
}

/**
 * Reads a track file, or every track file of a ZIP archive in turn. Each `FileItem` is passed
 * to `onItem` with its `fileName`, and awaited. `onProgress` receives the bytes read of an archive.
 *
 * @param {TrackSource} source
 */
export async function readTrackSource(
  source,
  { onItem, onProgress = () => {}, yieldControl = () => {} },
) {
  const callbacks = { onItem, onProgress, yieldControl };
  const { name } = source;
  const firstChunk = await readChunk(source, 0);
  if (isZipArchive(firstChunk)) {
    await reportFileError(name, onItem, () => readArchiveItems(source, firstChunk, callbacks));
  } else {
    await readFileItems({ name, readContent: () => readWholeFile(source, firstChunk) }, callbacks);
  }
}
