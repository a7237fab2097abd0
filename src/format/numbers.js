export const MISSING_VALUE = '–';

// Creating a formatter is slow on Hermes, so there is one for each precision.
const NUMBER_FORMATS = [0, 1, 2].map(
  (digits) =>
    new Intl.NumberFormat('en', { minimumFractionDigits: digits, maximumFractionDigits: digits }),
);

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** `1,234.5`. `fractionDigits` is 0, 1 or 2. */
export function formatNumber(value, fractionDigits = 0) {
  return NUMBER_FORMATS[fractionDigits].format(value);
}

/** `1st`, `12th`, `23rd`. */
export function formatOrdinal(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = (!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th';
  return `${formatNumber(rank)}${suffix}`;
}

/** `4:05` or `1:04:05`, to the nearest second. */
export function formatDuration(durationS) {
  const roundedS = Math.round(durationS);
  const hours = Math.floor(roundedS / 3600);
  const minutes = String(Math.floor(roundedS / 60) % 60);
  const seconds = String(roundedS % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
