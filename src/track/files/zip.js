// Locates the entries of a ZIP archive through its central directory. fflate's readers do not
// suit an account export: `unzipSync` needs all of it in memory, and the streaming `Unzip` cuts an
// entry short when its compressed data happens to contain a record signature.
import { Inflate, strFromU8 } from 'fflate';
import { decompressBytes, hasSignature, MAX_FILE_SIZE_BYTES } from './decompression';
import { readRange } from './readRange';
import { TrackFileError } from './TrackFileError';

// The byte offsets of the fields in each kind of record.
const END = { signature: 'PK\x05\x06', directorySize: 12, directoryOffset: 16 };
const ZIP64_END = { signature: 'PK\x06\x06', directorySize: 40, directoryOffset: 48 };
const ENTRY = {
  flags: 8,
  method: 10,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
  name: 46,
};
const HEADER = { nameLength: 26, extraLength: 28, name: 30 };

/** The ZIP64 end record and its locator, which precede the end record. */
const ZIP64_END_BYTES = 76;
/** The end records and the longest archive comment. */
const MAX_TAIL_BYTES = 65 * 1024;
const ZIP64_FIELD_ID = 1;
const ZIP64_SENTINEL = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;

function readInteger(bytes, offset, byteCount) {
  return bytes.subarray(offset, offset + byteCount).reduceRight((sum, byte) => sum * 256 + byte, 0);
}

async function readDirectory(source) {
  const tailBytes = Math.min(source.sizeBytes, MAX_TAIL_BYTES);
  const tail = await readRange(source, source.sizeBytes - tailBytes, tailBytes);
  let endIndex = tail.length - 1;
  while (endIndex >= 0 && !hasSignature(tail, END.signature, endIndex)) endIndex -= 1;
  if (endIndex < 0) throw new TrackFileError('malformed');

  const isZip64 = hasSignature(tail, ZIP64_END.signature, endIndex - ZIP64_END_BYTES);
  const record = tail.subarray(isZip64 ? endIndex - ZIP64_END_BYTES : endIndex);
  const [fields, byteCount] = isZip64 ? [ZIP64_END, 8] : [END, 4];
  return readRange(
    source,
    readInteger(record, fields.directoryOffset, byteCount),
    readInteger(record, fields.directorySize, byteCount),
  );
}

/** Replaces each sentinel among `values` by the next 64-bit value of the entry's ZIP64 field. */
function resolveZip64Values(values, extra) {
  let index = 0;
  while (index < extra.length && readInteger(extra, index, 2) !== ZIP64_FIELD_ID) {
    index += 4 + readInteger(extra, index + 2, 2);
  }
  const wideValues = values.map((_, valueIndex) =>
    readInteger(extra, index + 4 + valueIndex * 8, 8),
  );
  return values.map((value) => (value === ZIP64_SENTINEL ? wideValues.shift() : value));
}

function parseEntry(record) {
  const extraIndex = ENTRY.name + readInteger(record, ENTRY.nameLength, 2);
  const commentIndex = extraIndex + readInteger(record, ENTRY.extraLength, 2);
  const [sizeBytes, compressedSizeBytes, headerOffset] = resolveZip64Values(
    [ENTRY.size, ENTRY.compressedSize, ENTRY.headerOffset].map((field) =>
      readInteger(record, field, 4),
    ),
    record.subarray(extraIndex, commentIndex),
  );
  return {
    name: strFromU8(record.subarray(ENTRY.name, extraIndex)).split(/[/\\]/).pop(),
    isEncrypted: (record[ENTRY.flags] & ENCRYPTED_FLAG) !== 0,
    isStored: readInteger(record, ENTRY.method, 2) === STORED_METHOD,
    sizeBytes,
    compressedSizeBytes,
    headerOffset,
    recordBytes: commentIndex + readInteger(record, ENTRY.commentLength, 2),
  };
}

export function isZipArchive(bytes) {
  return hasSignature(bytes, 'PK\x03\x04');
}

/** Resolves the entries of the archive `source`. An entry's `name` has no directory. */
export async function listZipEntries(source) {
  const directory = await readDirectory(source);
  const entries = [];
  for (let index = 0; index < directory.length; index += entries.at(-1).recordBytes) {
    entries.push(parseEntry(directory.subarray(index)));
  }
  return entries;
}

export async function readZipEntry(source, entry, yieldControl) {
  if (entry.isEncrypted) throw new TrackFileError('encrypted');
  if (entry.sizeBytes > MAX_FILE_SIZE_BYTES) throw new TrackFileError('too_large');
  const header = await readRange(source, entry.headerOffset, HEADER.name);
  const headerBytes =
    HEADER.name +
    readInteger(header, HEADER.nameLength, 2) +
    readInteger(header, HEADER.extraLength, 2);
  const data = await readRange(source, entry.headerOffset + headerBytes, entry.compressedSizeBytes);
  return entry.isStored ? data : decompressBytes(data, Inflate, yieldControl);
}
