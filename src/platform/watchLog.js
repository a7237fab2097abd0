const LOG_VERSION = 1;
const COMMAND_TYPES = ['pause', 'resume', 'mode'];

function parseRecords(text) {
  return text.split('\n').flatMap((line) => {
    try {
      return [JSON.parse(line)];
    } catch {
      // A watch that loses power during a write leaves a truncated line, and appends after it.
      return [];
    }
  });
}

/**
 * Parses the JSON Lines file that ios/PaceflockWatch/SessionLog.swift writes.
 *
 * @param {string} text
 * @returns {import('./types').WatchSession}
 */
export function parseWatchLog(text) {
  const records = parseRecords(text);
  const start = records.find(({ type }) => type === 'start');
  const finish = records.find(({ type }) => type === 'finish');
  if (!start || !finish) throw new Error('Watch log lacks its "start" or "finish" record');
  if (start.version !== LOG_VERSION) {
    throw new Error(`Watch log has version ${start.version}; expected ${LOG_VERSION}`);
  }

  return {
    id: start.id,
    timeZone: start.timeZone,
    startedAt: start.t,
    endedAt: finish.t,
    mode: start.mode,
    fixes: records
      .filter(({ type }) => type === 'fix')
      .map(({ t, lat, lng, altM = null, accuracyM }) => ({ t, lat, lng, altM, accuracyM })),
    commands: records.filter(({ type }) => COMMAND_TYPES.includes(type)),
  };
}
