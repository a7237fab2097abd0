import { MAX_DURATION_DAYS, MAX_POINT_COUNT, MIN_POINT_COUNT } from '../limits';

export const MAX_FILE_SIZE_MB = 50;
// The file library on Android takes 32-bit offsets.
export const MAX_ARCHIVE_SIZE_GB = 2;

const MESSAGES = {
  empty: 'file is empty',
  too_large: `file exceeds the limit of ${MAX_FILE_SIZE_MB} MB after decompression`,
  archive_too_large: `archive exceeds the limit of ${MAX_ARCHIVE_SIZE_GB} GB`,
  unknown_format: 'file is not GPX, TCX or FIT',
  unsupported_encoding: 'file is encoded as UTF-16; expected UTF-8',
  malformed: 'file is truncated or malformed',
  encrypted: 'entry is encrypted',
  nested_archive: 'entry is a ZIP archive inside a ZIP archive',
  no_track_files: 'archive has no GPX, TCX or FIT entry',
  not_activity: 'FIT file is neither an activity nor a course',
  no_positions: 'file has no track or route with positions',
  invalid_time: 'timestamps are not ISO 8601',
  unsupported_sport: 'sport is not a run, walk or ride',
  too_few_points: `track has fewer than ${MIN_POINT_COUNT} usable points`,
  points_limit: `track reaches the limit of ${MAX_POINT_COUNT} points`,
  duration_limit: `track exceeds the limit of ${MAX_DURATION_DAYS} days`,
};

/** A file or track that cannot be imported. `value` is the offending text, where there is one. */
export class TrackFileError extends Error {
  /** @param {keyof MESSAGES} code */
  constructor(code, { value, cause } = {}) {
    super(value ? `${MESSAGES[code]}: ${JSON.stringify(value)}` : MESSAGES[code], { cause });
    this.name = 'TrackFileError';
    this.code = code;
    this.value = value;
  }
}
