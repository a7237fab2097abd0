import { v4 as createUuid } from 'uuid';
import { sampleDemoRoute } from '../data/demoRoutes';
import { createEmitter } from './emitter';
import { createFakeStore } from './fakeStore';

export function createFakeWatch({ clock, storage }) {
  const store = createFakeStore(
    { unconfirmedSessions: [], settings: null },
    { name: 'watch', storage },
  );
  const deliveries = createEmitter();

  function listOtherSessions(sessionId) {
    return store.getState().unconfirmedSessions.filter(({ id }) => id !== sessionId);
  }

  function deliverSession(session) {
    store.setState({ unconfirmedSessions: [...listOtherSessions(session.id), session] });
    deliveries.emit(session);
  }

  return {
    subscribe(listener) {
      store.getState().unconfirmedSessions.forEach((session) => listener(session));
      return deliveries.subscribe(listener);
    },
    async confirmSession(sessionId) {
      store.setState({ unconfirmedSessions: listOtherSessions(sessionId) });
    },
    async sendSettings(settings) {
      store.setState({ settings });
    },

    // Controls
    store,
    deliverSession,
    /** Delivers, and returns, a session along a demo route that ends at `endedAt`. */
    recordSession({
      mode = 'run',
      commands = [],
      endedAt = clock.getWallTimeMs(),
      ...effort
    } = {}) {
      const samples = sampleDemoRoute(effort);
      const startedAt = endedAt - samples.at(-1).t;
      const session = {
        id: createUuid(),
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        startedAt,
        endedAt,
        mode,
        commands,
        fixes: samples.map(({ distanceM, ...fix }) => ({ ...fix, t: startedAt + fix.t })),
      };
      deliverSession(session);
      return session;
    },
    listUnconfirmedIds: () => store.getState().unconfirmedSessions.map(({ id }) => id),
    getSettings: () => store.getState().settings,
  };
}
