/** Resolves with whether a GET request for `url` succeeds. */
export function isResponding(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
