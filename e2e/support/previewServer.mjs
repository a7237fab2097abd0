import { once } from 'node:events';
import path from 'node:path';
import connect from 'connect';
import Metro from 'metro';
import sirv from 'sirv';
import { createPreviewMiddleware } from '../../dev/preview/middleware.mjs';

const BUNDLE_NAME = 'preview.js';

export async function buildPreviewBundle(bundleDirectory) {
  await Metro.runBuild(await Metro.loadConfig(), {
    entry: 'dev/preview/index.js',
    platform: 'web',
    dev: false,
    minify: false,
    bundleOut: path.join(bundleDirectory, BUNDLE_NAME),
  });
}

export async function startPreviewServer({ apiUrl, bundleDirectory }) {
  const app = connect().use(sirv(bundleDirectory, { dev: true, etag: true }));
  for (const middleware of createPreviewMiddleware({ apiUrl, bundleUrl: `/${BUNDLE_NAME}` })) {
    app.use(middleware);
  }
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
