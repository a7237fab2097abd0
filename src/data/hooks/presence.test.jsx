import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createFakeRealtime } from '../../../dev/testing/fakeRealtime';
import { AccountContext } from '../accountContext';
import { startPresenceSync } from '../crews/presenceCache';
import { createQueryClient } from '../queries/queryClient';
import { useActiveCrewmates } from './presence';

const RESPONSE_DELAY_MS = 100;

function createPresence(displayName, fields) {
  const identity = { crewId: 'dawn', userId: displayName, user: { displayName } };
  return { ...identity, active: true, expiresInS: 60, ...fields };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The server answers each request with the content of `items` at the time of the request. */
async function renderCrewmates(items, crewId) {
  const realtime = createFakeRealtime();
  const api = {
    get: () =>
      new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, { items: [...items] })),
  };
  const account = { api, realtime, queryClient: createQueryClient() };
  startPresenceSync(account);
  const { result } = await renderHook(() => useActiveCrewmates(crewId), {
    wrapper: ({ children }) => (
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    ),
  });
  return {
    result,
    realtime,
    getNames: () => result.current.map(({ user }) => user.displayName),
    receiveChange: (presence) => realtime.receive({ type: 'presence.changed', ...presence }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('applies messages to the fetched crewmates, in order of name', async () => {
  const { getNames, receiveChange } = await renderCrewmates(
    ['Cleo', 'Ben'].map((name) => createPresence(name)),
  );
  await advanceTime(1000);

  receiveChange(createPresence('Ana'));
  receiveChange(createPresence('Ben', { active: false }));
  await advanceTime(1);

  expect(getNames()).toEqual(['Ana', 'Cleo']);
});

test('drops a crewmate after 60 s without a message', async () => {
  const { getNames } = await renderCrewmates([createPresence('Ana')]);

  await advanceTime(RESPONSE_DELAY_MS + 59_000);
  expect(getNames()).toEqual(['Ana']);

  await advanceTime(1000);
  expect(getNames()).toEqual([]);
});

test('keeps a change that arrives before an older response', async () => {
  const { getNames, receiveChange } = await renderCrewmates([createPresence('Ana')]);

  receiveChange(createPresence('Ana', { active: false }));
  receiveChange(createPresence('Ben'));
  await advanceTime(1000);

  expect(getNames()).toEqual(['Ben']);
});

test.each(['ready', 'presence.reset'])('refetches on the message %s', async (type) => {
  const items = [createPresence('Ana')];
  const { getNames, realtime } = await renderCrewmates(items);

  items[0] = createPresence('Ben');
  realtime.receive({ type });
  await advanceTime(1000);

  expect(getNames()).toEqual(['Ben']);
});

describe('a crewmate who shares a position with one of two crews', () => {
  const position = { lat: 39.74, lng: -105 };
  const items = [createPresence('Ana', { position }), createPresence('Ana', { crewId: 'open' })];

  test.each([
    [undefined, position],
    ['open', undefined],
  ])('appears once for crewId %s, with position %j', async (crewId, expected) => {
    const { result } = await renderCrewmates(items, crewId);
    await advanceTime(1000);

    expect(result.current.map((presence) => presence.position)).toEqual([expected]);
  });
});
