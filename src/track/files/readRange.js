import { MAX_FILE_SIZE_BYTES } from './decompression';
import { TrackFileError } from './TrackFileError';

const CHUNK_BYTES = 256 * 1024;

/**
 * A file with random access. `readBytes` may resolve fewer bytes than `length`.
 *
 * @typedef {object} TrackSource
 * @property {string} name
 * @property {number} sizeBytes
 * @property {(range: { offset: number, length: number }) => Promise<Uint8Array>} readBytes
 */

/** Resolves exactly `length` bytes of `source`, which it reads in chunks. */
export async function readRange(source, offset, length) {
  if (length > MAX_FILE_SIZE_BYTES) throw new TrackFileError('too_large');
  if (offset + length > source.sizeBytes) throw new TrackFileError('malformed');
  const bytes = new Uint8Array(length);
  for (let readCount = 0; readCount < length;) {
    const chunk = await source.readBytes({
      offset: offset + readCount,
      length: Math.min(CHUNK_BYTES, length - readCount),
    });
    if (chunk.length === 0) throw new TrackFileError('malformed');
    bytes.set(chunk, readCount);
    readCount += chunk.length;
  }
  return bytes;
}
