const TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;
const MAX_QUOTED_LENGTH = 40;

/** Returns NaN for missing or empty text. Some apps write their locale's decimal comma. */
export function parseNumber(text) {
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

export function parseOptionalNumber(text) {
  const value = parseNumber(text);
  return Number.isFinite(value) ? value : null;
}

/** A timestamp without an offset is UTC, as GPX and TCX define it. */
function parseTimestamp(text) {
  const match = TIMESTAMP.exec(text);
  if (!match) return { t: NaN };
  const [, date, time, fraction = '0', sign, hours, minutes = '0'] = match;
  const localTimeMs = Date.parse(`${date}T${time}Z`) + Math.round(Number(`0.${fraction}`) * 1000);
  if (!sign) return { t: localTimeMs };
  const utcOffsetMinutes = Number(sign + hours) * 60 + Number(sign + minutes);
  return { t: localTimeMs - utcOffsetMinutes * 60_000, utcOffsetMinutes };
}

/** Sets `fix.t` from `text`, and records on `leg` its offset or that it is invalid. */
export function assignTime(leg, fix, text) {
  const { t, utcOffsetMinutes } = parseTimestamp(text);
  fix.t = t;
  if (text && Number.isNaN(t)) leg.invalidTime ??= text.slice(0, MAX_QUOTED_LENGTH);
  // An offset of zero is another spelling of Z, and says nothing about the device's zone.
  if (utcOffsetMinutes) leg.utcOffsetMinutes ??= utcOffsetMinutes;
}
