import { MAX_FILE_SIZE_MB, TrackFileError } from './TrackFileError';

export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

// DEFLATE expands at most 1,032 times, so one slice overshoots the limit by less than 9 MB.
const INPUT_SLICE_BYTES = 8 * 1024;

export function hasSignature(bytes, signature, offset = 0) {
  return [...signature].every((char, index) => bytes[offset + index] === char.charCodeAt(0));
}

/** Collects the chunks of one file, and releases them once they exceed the size limit. */
function createBoundedBuffer() {
  let chunks = [];
  let sizeBytes = 0;
  const isOverLimit = () => sizeBytes > MAX_FILE_SIZE_BYTES;

  return {
    isOverLimit,
    append(chunk) {
      sizeBytes += chunk.length;
      if (isOverLimit()) chunks = [];
      else chunks.push(chunk);
    },
    getBytes() {
      if (isOverLimit()) throw new TrackFileError('too_large');
      const bytes = new Uint8Array(sizeBytes);
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
  };
}

/** Runs `bytes` through the fflate stream class `Decompressor`, and stops at the size limit. */
export async function decompressBytes(bytes, Decompressor, yieldControl) {
  const buffer = createBoundedBuffer();
  const stream = new Decompressor(buffer.append);
  for (let start = 0; start < bytes.length && !buffer.isOverLimit(); start += INPUT_SLICE_BYTES) {
    const end = start + INPUT_SLICE_BYTES;
    try {
      stream.push(bytes.subarray(start, end), end >= bytes.length);
    } catch (cause) {
      throw new TrackFileError('malformed', { cause });
    }
    await yieldControl();
  }
  return buffer.getBytes();
}
