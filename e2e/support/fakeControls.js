function createProxy(getProperty) {
  // `await` probes `then`, which must not look like a member.
  return new Proxy({}, { get: (_, name) => (name === 'then' ? undefined : getProperty(name)) });
}

/** Forwards `fakes.<member>.<method>(...args)` to the fake platform in `page`. */
export function createFakeControls(page) {
  function callFake(member, method, args) {
    return page.evaluate((call) => window.fakePlatform[call.member][call.method](...call.args), {
      member,
      method,
      args,
    });
  }

  return createProxy((member) =>
    createProxy(
      (method) =>
        (...args) =>
          callFake(member, method, args),
    ),
  );
}
