export function createFakeHaptics() {
  const triggeredKinds = [];

  return {
    trigger(kind) {
      triggeredKinds.push(kind);
    },

    // Controls
    listTriggeredKinds: () => [...triggeredKinds],
  };
}
