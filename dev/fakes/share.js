import { createFakeStore } from './fakeStore';

export function createFakeShare() {
  const store = createFakeStore({ shares: [] });

  async function addShare(share) {
    store.setState(({ shares }) => ({ shares: [...shares, share] }));
  }

  return {
    shareText: (message) => addShare({ message }),
    shareFile: (file) => addShare({ file }),

    // Controls
    store,
    /** Returns `{ message }` or `{ file }`, or null when nothing was shared. */
    getLastShare: () => store.getState().shares.at(-1) ?? null,
  };
}
