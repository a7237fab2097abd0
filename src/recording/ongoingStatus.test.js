import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { flushPromises } from '../../dev/testing/flushPromises';
import { createRecordingRegistry } from './recordingRegistry';

let platform;

async function startRun({ units = 'km' } = {}) {
  const registry = createRecordingRegistry(platform);
  const { recorder, loading } = registry.open('user-1');
  registry.activate('user-1', () => units);
  await loading;
  recorder.start({ mode: 'run' });
  platform.location.standStill({ durationS: 1 });
  platform.location.travel({ distanceM: 400, durationS: 120 });
  await flushPromises();
  return recorder;
}

beforeEach(() => {
  // Only the fixes advance the fake clock.
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 2, 2));
  platform = createFakePlatform();
  platform.location.setTrack({
    name: 'Meridian',
    points: [45, 46].map((lat) => ({ lat, lng: 7 })),
  });
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['km', '2:00 · 0.40 km · 5:00 /km'],
  ['mi', '2:00 · 0.25 mi · 8:03 /mi'],
])('the notification shows time, distance and pace in %s', async (units, body) => {
  await startRun({ units });

  expect(platform.backgroundTask.getContent()).toEqual({ title: 'Recording run', body });
});

test('the Live Activity follows pause and resume', async () => {
  const recorder = await startRun();

  recorder.pause();
  await flushPromises();
  expect(platform.liveActivity.getContent()).toMatchObject({
    statusText: 'Run paused',
    isPaused: true,
    distanceText: '0.40',
  });

  recorder.resume();
  platform.location.travel({ distanceM: 3 });
  await flushPromises();
  expect(platform.liveActivity.getContent()).toMatchObject({
    statusText: 'Recording run',
    isPaused: false,
  });
});

test('the Live Activity shows speed as soon as the mode is ride', async () => {
  const recorder = await startRun();

  recorder.setMode('ride');
  await flushPromises();

  expect(platform.liveActivity.getContent()).toMatchObject({
    paceLabel: 'Speed, km/h',
    paceText: '12.0',
  });
});

test.each(['finish', 'discard'])(
  '%s ends the notification and the Live Activity',
  async (action) => {
    const recorder = await startRun();

    await recorder[action]();
    await flushPromises();

    expect(platform.backgroundTask.getContent()).toBeNull();
    expect(platform.liveActivity.getContent()).toBeNull();
  },
);

test('a new process ends the Live Activity of a killed one', async () => {
  await startRun();

  createRecordingRegistry(platform);

  expect(platform.liveActivity.getContent()).toBeNull();
});

test('a background task that the system refuses is started again', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(platform.backgroundTask, 'start').mockRejectedValueOnce(new Error('not allowed'));

  await startRun();

  expect(platform.backgroundTask.getContent().title).toBe('Recording run');
});

test('haptics mark the start, a split, the pause and the finish', async () => {
  const recorder = await startRun();

  platform.location.travel({ distanceM: 700 });
  recorder.pause();
  await recorder.finish();

  expect(platform.haptics.listTriggeredKinds()).toEqual(['impact', 'success', 'impact', 'success']);
});
