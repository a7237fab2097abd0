import { strToU8 } from 'fflate';
import { parseTrackFile } from './parseTrackFile';

// The points are 11.1 m apart, which differs from their stored totals.
const POINTS = [0, 1, 2, 3].map(
  (
    index,
  ) => `<trkpt lat="45.000${index}" lon="7"><time>2026-03-02T07:00:1${index * 3}Z</time><extensions>
    <paceflock:totals distanceM="${index * 10}" movingTimeS="${index * 2}" elevGainM="${index}"/>
  </extensions></trkpt>`,
);

const EXPORTED_GPX = `<gpx xmlns:paceflock="urn:paceflock:gpx:1"><trk><name>2026-03-02</name>
  <extensions>
    <paceflock:session startedAt="2026-03-02T07:00:00Z" endedAt="2026-03-02T07:00:25Z" timeZone="Asia/Kolkata" pointCount="4">
      <paceflock:segment mode="run" startS="0"/><paceflock:segment mode="walk" startS="16"/>
    </paceflock:session>
  </extensions>
  <trkseg>${POINTS.join('')}</trkseg>
</trk></gpx>`;

async function parseSession(text) {
  const [{ session }] = await parseTrackFile(strToU8(text));
  return session;
}

test('an exported session keeps its title, zone, times, totals and segments', async () => {
  expect(await parseSession(EXPORTED_GPX)).toMatchObject({
    title: '2026-03-02',
    timeZone: 'Asia/Kolkata',
    track: {
      startedAt: Date.UTC(2026, 2, 2, 7),
      elapsedTimeS: 25,
      distanceM: 30,
      movingTimeS: 6,
      elevGainM: 3,
      segments: [
        { mode: 'run', distanceM: 20 },
        { mode: 'walk', distanceM: 10 },
      ],
    },
  });
});

test.each([
  ['a point was removed', EXPORTED_GPX.replace(POINTS[1], '')],
  ['its totals were removed', EXPORTED_GPX.replace(/<paceflock:totals.*?>/g, '')],
  ['a total decreases', EXPORTED_GPX.replace('distanceM="20"', 'distanceM="5"')],
  ['its times were shifted', EXPORTED_GPX.replace(/<time>2026/g, '<time>2025')],
])('an exported session is measured again when %s', async (_, text) => {
  expect((await parseSession(text)).track.distanceM).toBe(33.4);
});
