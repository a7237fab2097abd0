/** Resolves after every promise chain that waits for no timer or I/O has settled. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}
