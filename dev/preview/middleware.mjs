import { readFileSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';

const STATIC_DIRECTORIES = [
  'public',
  '../../assets/fonts',
  '../../node_modules/canvaskit-wasm/bin/full',
];

/** Returns the Connect middleware that serves everything of the preview except its bundle. */
export function createPreviewMiddleware({ apiUrl, bundleUrl }) {
  const html = readFileSync(path.join(import.meta.dirname, 'index.html'), 'utf8')
    .replaceAll('%API_URL%', apiUrl)
    .replaceAll('%BUNDLE_URL%', bundleUrl);

  // Navigation writes the screen's path to the address bar, so every page path gets the app.
  function servePage(request, response, next) {
    const isPageRequest = request.url === '/' || request.headers.accept?.includes('text/html');
    if (!isPageRequest) return next();
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return response.end(html);
  }

  const staticMiddleware = STATIC_DIRECTORIES.map((directory) =>
    sirv(path.resolve(import.meta.dirname, directory), { dev: true, etag: true }),
  );
  return [...staticMiddleware, servePage];
}
