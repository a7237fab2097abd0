// The browser tolerates what a phone does not, such as a string outside `Text`. These tests render
// the whole app with React Native's iOS components, where that fails.
import '@shopify/flash-list/jestSetup';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { renderWithTextCheck } from '../dev/testing/renderWithTextCheck';
import { App } from './App';
import { unavailablePush } from './platform/push';

jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('../dev/testing/FakeIosModal').FakeIosModal,
}));
jest.useFakeTimers();
// The first render transforms the React Native modules that load lazily.
jest.setTimeout(120_000);

const CREDENTIALS = {
  version: 1,
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  user: {
    id: '0b6f1c52-7a43-4a55-9c1e-2f6d8e3b9a10',
    email: 'maya@example.com',
    hasPassword: true,
    displayName: 'Maya Reyes',
    avatarUrl: null,
    units: 'km',
    privacyZone: null,
    shareLiveLocation: false,
    premium: false,
    createdAt: '2026-03-01T09:00:00Z',
  },
};

function renderApp(platform) {
  renderWithTextCheck(<App platform={platform} />);
}

async function launchOffline() {
  // The fake push transport would connect to the dev server.
  const platform = { ...createFakePlatform(), push: unavailablePush };
  platform.network.setOnline(false);
  await platform.secureStorage.setItem('credentials', JSON.stringify(CREDENTIALS));
  renderApp(platform);
  await screen.findByRole('tab', { name: 'Feed' });
  return platform;
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

test('a recorded session appears in History', async () => {
  const platform = await launchOffline();

  await pressControl('tab', 'Record');
  await pressControl('button', 'Start run');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await act(async () => platform.location.travel({ distanceM: 1250, paceSPerKm: 300 }));
  await pressControl('button', 'Finish');
  await pressControl('button', 'Finish and save');
  await screen.findByRole('heading', { name: 'Splits' });
  await pressControl('button', 'Back');
  await pressControl('tab', 'Training');

  expect(await screen.findByRole('button', { name: /On this phone/ })).toHaveTextContent(
    /1\.2\d km/,
  );
});

test.each([
  [['Feed'], /Welcome/],
  [['Explore', 'Crews'], 'Find your people'],
  [['Explore', 'Events'], 'Events near you'],
  [['Explore', 'Routes'], 'Pick your route'],
  [['Training', 'History'], 'Your history'],
  [['Training', 'Goals'], 'You’re offline'],
  [['Training', 'Planner'], /\d{4}/],
  [['Profile'], 'Maya Reyes'],
])('the tab %j opens', async (tabNames, expectedHeading) => {
  await launchOffline();

  for (const tabName of tabNames) await pressControl('tab', tabName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a notification closes the sheet that would cover its screen', async () => {
  const platform = await launchOffline();
  await pressControl('tab', 'Profile');
  await pressControl('button', /Sign out/);
  const cancelButton = await screen.findByRole('button', { name: 'Cancel' });

  await act(async () => platform.notifications.openUrl('paceflock://record'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(cancelButton).not.toBeOnTheScreen();
});

test('a link opens when it mounts the app in a process that is already running', async () => {
  const platform = await launchOffline();
  screen.unmount();

  Linking.getInitialURL.mockResolvedValueOnce('paceflock://record');
  renderApp(platform);

  expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
});
