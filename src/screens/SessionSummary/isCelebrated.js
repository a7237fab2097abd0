const MAX_CELEBRATED_AGE_MS = 24 * 60 * 60 * 1000;

/** Whether the badges of `session` are news. Those of an import or an older session are history. */
export function isCelebrated(session, nowMs = Date.now()) {
  return session.source !== 'import' && nowMs - Date.parse(session.endedAt) < MAX_CELEBRATED_AGE_MS;
}
