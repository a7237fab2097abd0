const DEFAULT_FAILURE = { status: 500, code: 'internal_error', message: 'Internal server error' };

/** `endpoint` is a method and a path, in which `*` is one segment: `GET /sessions/*`. */
async function interceptEndpoint(page, endpoint, handleRoute) {
  const [method, pathPattern] = endpoint.split(' ');
  const pathExpression = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);

  await page.route(
    (url) => url.origin === process.env.E2E_API_URL && pathExpression.test(url.pathname),
    (route) => (route.request().method() === method ? handleRoute(route) : route.fallback()),
  );
}

/** Leaves requests to `endpoint` pending until the returned function is called. */
export async function holdEndpoint(page, endpoint) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await interceptEndpoint(page, endpoint, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Answers requests to `endpoint` with an error until the returned function is called. */
export async function failEndpoint(page, endpoint, failure) {
  const { status, ...json } = { ...DEFAULT_FAILURE, ...failure };
  let isFailing = true;
  await interceptEndpoint(page, endpoint, (route) =>
    isFailing ? route.fulfill({ status, json }) : route.fallback(),
  );
  return function restoreEndpoint() {
    isFailing = false;
  };
}
