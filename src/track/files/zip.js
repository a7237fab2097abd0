import { Inflate, Unzip, UnzipInflate, UnzipPassThrough } from 'fflate';
import { createBoundedBuffer, decompressBytes } from './decompression';
import { TrackFileError } from './TrackFileError';

// macOS adds a metadata entry named `._<name>` for each file.
const TRACK_FILE_NAME = /^(?!\._).*\.((gpx|tcx|fit)(\.gz)?|zip)$/i;

/** Leaves entries compressed, so that photos and oversized entries are never inflated. */
class DeflatePassThrough extends UnzipPassThrough {
  static compression = UnzipInflate.compression;
}

/**
 * Returns the function that consumes the next chunk of a ZIP archive and returns the track files
 * that end in it, as `{ name, readContent }`. Only those entries are held in memory.
 */
export function createZipReader(yieldControl) {
  const completeEntries = [];

  function readEntry(entry) {
    const name = entry.name.split('/').pop();
    const isTrackFile = TRACK_FILE_NAME.test(name);
    const buffer = createBoundedBuffer();

    async function readContent() {
      if (entry.compression === UnzipPassThrough.compression) return buffer.getBytes();
      return decompressBytes(buffer.getBytes(), Inflate, yieldControl);
    }

    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      if (!isTrackFile) return;
      buffer.append(chunk);
      if (isLast) completeEntries.push({ name, readContent });
    };
    // fflate retains the data of an entry that is not started.
    entry.start();
  }

  const unzip = new Unzip(readEntry);
  unzip.register(DeflatePassThrough);

  return function readEntries(chunk, isLast) {
    try {
      unzip.push(chunk, isLast);
    } catch (cause) {
      throw new TrackFileError('malformed', { cause });
    }
    return completeEntries.splice(0);
  };
}
