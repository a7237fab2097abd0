import { parseWatchLog } from './watchLog';

const START =
  '{"type":"start","t":1000,"version":1,"id":"a","timeZone":"Europe\\/Oslo","mode":"run"}';
const FIX = '{"type":"fix","t":2000,"lat":59.9,"lng":10.7,"accuracyM":4}';
const FINISH = '{"type":"finish","t":9000}';

test('parses a version 1 log', () => {
  const lines = [
    START,
    FIX,
    '{"type":"pause","t":3000}',
    '{"type":"resume","t":4000}',
    '{"type":"mode","t":5000,"mode":"walk"}',
    '{"type":"fix","t":6000,"lat":59.91,"lng":10.71,"altM":12.5,"accuracyM":6}',
    FINISH,
  ];

  expect(parseWatchLog(lines.join('\n'))).toEqual({
    id: 'a',
    timeZone: 'Europe/Oslo',
    startedAt: 1000,
    endedAt: 9000,
    mode: 'run',
    fixes: [
      { t: 2000, lat: 59.9, lng: 10.7, altM: null, accuracyM: 4 },
      { t: 6000, lat: 59.91, lng: 10.71, altM: 12.5, accuracyM: 6 },
    ],
    commands: [
      { type: 'pause', t: 3000 },
      { type: 'resume', t: 4000 },
      { type: 'mode', t: 5000, mode: 'walk' },
    ],
  });
});

test('skips a truncated line and keeps the records after it', () => {
  const lines = [START, '{"type":"fix","t":15', FIX, FINISH];

  expect(parseWatchLog(lines.join('\n')).fixes).toMatchObject([{ t: 2000 }]);
});

test('rejects a log without a finish record', () => {
  expect(() => parseWatchLog([START, FIX].join('\n'))).toThrow('"finish" record');
});

test('rejects a log of a later version', () => {
  const lines = [START.replace('"version":1', '"version":2'), FINISH];

  expect(() => parseWatchLog(lines.join('\n'))).toThrow('version 2');
});
