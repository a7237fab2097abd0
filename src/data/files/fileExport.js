import { formatIsoDate } from '../../format/dates';
import { truncateText } from '../../format/text';
import { ApiError } from '../api/ApiError';

// File systems allow 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;

const ERROR_CODES = { 404: 'not_found', 429: 'archive_rate_limited' };

/** The native downloader writes straight to disk, so an archive never passes through memory. */
async function shareDownload({ api, tokens, platform }, { endpoint, name, mimeType }) {
  // The downloader cannot renew an expired access token; a request through `api` does.
  await api.get('/me');
  const url = platform.config.apiUrl + endpoint;
  const headers = { Authorization: `Bearer ${tokens.getAccessToken()}` };
  const file = await platform.files
    .downloadFile({ name, mimeType, url, headers })
    .catch(({ status = 0, message }) => {
      throw new ApiError({ status, code: ERROR_CODES[status] ?? 'download_failed', message });
    });
  await platform.share.shareFile(file);
}

/** @param {{ resource: 'sessions' | 'routes', id: string, name: string }} subject */
export function exportGpx(account, { resource, id, name }) {
  const baseName = truncateText(name, MAX_NAME_LENGTH)
    .replace(/[\s/\\:*?"<>|]+/g, ' ')
    .trim();
  return shareDownload(account, {
    endpoint: `/${resource}/${id}/gpx`,
    name: `${baseName || id}.gpx`,
    mimeType: 'application/gpx+xml',
  });
}

export function exportArchive(account) {
  return shareDownload(account, {
    endpoint: '/me/archive',
    name: `paceflock-${formatIsoDate(account.platform.clock.getWallTimeMs())}.zip`,
    mimeType: 'application/zip',
  });
}
