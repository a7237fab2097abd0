import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { startApiServer } from './apiServer.mjs';
import { findFreePort } from './ports.mjs';
import { buildPreviewBundle, startPreviewServer } from './previewServer.mjs';

/** Gives this run a preview and an API server of its own, and returns their teardown. */
export default async function setUpRun({ projects }) {
  const { outputDir: outputDirectory } = projects[0];
  const temporaryDirectory = path.join(outputDirectory, 'tmp');
  await mkdir(temporaryDirectory, { recursive: true });

  process.env.E2E_SERVER_LOG_PATH = path.join(outputDirectory, 'server.log');
  const apiUrl = `http://127.0.0.1:${await findFreePort()}`;
  const previewServer = await startPreviewServer({ apiUrl, bundleDirectory: temporaryDirectory });
  const apiServer = startApiServer({
    apiUrl,
    previewUrl: previewServer.url,
    namespace: `paceflock_e2e_${process.env.E2E_RUN_ID}`,
    mediaDirectory: path.join(temporaryDirectory, 'media'),
    logPath: process.env.E2E_SERVER_LOG_PATH,
  });
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = previewServer.url;

  async function tearDownRun() {
    previewServer.stop();
    await apiServer.stop();
    await rm(temporaryDirectory, { recursive: true });
  }

  try {
    await Promise.all([buildPreviewBundle(temporaryDirectory), apiServer.waitUntilReady()]);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
