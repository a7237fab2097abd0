// Writes fixes as other apps and devices do, for tests and benchmarks of the import.
import { FitBaseType, FitEncoder } from 'fit-file-parser';

function formatElement(name, value) {
  return value == null ? '' : `<${name}>${value}</${name}>`;
}

function formatTime(t) {
  return t === undefined ? undefined : new Date(t).toISOString();
}

function formatGpxPoint({ t, lat, lng, altM }) {
  const children = formatElement('ele', altM?.toFixed(1)) + formatElement('time', formatTime(t));
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${children}</trkpt>\n`;
}

/** @param {{ name?: string, type?: string, lines: object[][] }[]} tracks `name` is not escaped. */
export function writeGpx(...tracks) {
  const elements = tracks.map(({ name, type, lines }) => {
    const segments = lines.map((line) => `<trkseg>\n${line.map(formatGpxPoint).join('')}</trkseg>`);
    return `<trk>${formatElement('name', name)}${formatElement('type', type)}${segments.join('')}</trk>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
${elements.join('\n')}
</gpx>
`;
}

function formatTcxPoint({ t, lat, lng, altM }) {
  const position = formatElement('LatitudeDegrees', lat) + formatElement('LongitudeDegrees', lng);
  return `<Trackpoint><Time>${formatTime(t)}</Time><Position>${position}</Position>${formatElement('AltitudeMeters', altM)}</Trackpoint>\n`;
}

/** Each of `laps` is a list of tracks, and each track a list of fixes. */
export function writeTcx({ sport = 'Running', laps }) {
  const lapElements = laps.map((tracks) =>
    formatElement(
      'Lap',
      tracks.map((fixes) => formatElement('Track', fixes.map(formatTcxPoint).join(''))).join(''),
    ),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="${sport}">${lapElements.join('')}</Activity></Activities>
</TrainingCenterDatabase>
`;
}

const FIT_MESSAGES = { fileId: 0, session: 18, record: 20, event: 21, activity: 34 };
const FIT_FILE_TYPES = { activity: 4, course: 6 };
const FIT_SPORTS = { running: 1, cycling: 2, transition: 3, swimming: 5, tennis: 8 };
const FIT_TIMER_EVENT = 0;
const FIT_EVENT_TYPES = { start: 0, stop: 4 };
const FIT_TIMESTAMP_FIELD = 253;

function createEnumField(number, value) {
  return { number, size: 1, baseType: FitBaseType.Enum, value };
}

function createTimeField(number, t) {
  return {
    number,
    size: 4,
    baseType: FitBaseType.Uint32,
    value: FitEncoder.toFitTimestamp(new Date(t)),
  };
}

function createAngleField(number, degrees) {
  return {
    number,
    size: 4,
    baseType: FitBaseType.Sint32,
    value: Math.round((degrees / 180) * 2 ** 31),
  };
}

/** `sessions` holds `{ t, sport }` for each start, and `timerEvents` holds `{ t, type }`. */
export function writeFit({
  fixes,
  sessions = [],
  timerEvents = [],
  utcOffsetMinutes,
  type = 'activity',
}) {
  const encoder = new FitEncoder();
  encoder.writeMessage(FIT_MESSAGES.fileId, [createEnumField(0, FIT_FILE_TYPES[type])]);
  for (const { t, lat, lng, altM } of fixes) {
    encoder.writeMessage(FIT_MESSAGES.record, [
      createTimeField(FIT_TIMESTAMP_FIELD, t),
      createAngleField(0, lat),
      createAngleField(1, lng),
      { number: 2, size: 2, baseType: FitBaseType.Uint16, value: Math.round((altM + 500) * 5) },
    ]);
  }
  for (const event of timerEvents) {
    encoder.writeMessage(FIT_MESSAGES.event, [
      createTimeField(FIT_TIMESTAMP_FIELD, event.t),
      createEnumField(0, FIT_TIMER_EVENT),
      createEnumField(1, FIT_EVENT_TYPES[event.type]),
    ]);
  }
  for (const { t, sport } of sessions) {
    encoder.writeMessage(FIT_MESSAGES.session, [
      createTimeField(2, t),
      createEnumField(5, FIT_SPORTS[sport]),
    ]);
  }
  if (utcOffsetMinutes !== undefined) {
    const { t } = fixes.at(-1);
    encoder.writeMessage(FIT_MESSAGES.activity, [
      createTimeField(FIT_TIMESTAMP_FIELD, t),
      createTimeField(5, t + utcOffsetMinutes * 60_000),
    ]);
  }
  return encoder.close();
}

export function removeTimes(fixes) {
  return fixes.map(({ t, ...fix }) => fix);
}
