// The server's alphabet has no vowels, so an ordinary word never matches.
const CODE_PATTERN = /^[BCDFGHJKMNPQRSTVWXYZ2-9]{8}$/;
const LINK_PATTERN = /paceflock:\/\/join\/([\w-]+)/i;

/** The invite code in `text` (a typed code, or a pasted link or invitation), or null. */
export function parseInviteCode(text) {
  const candidate = (text.match(LINK_PATTERN)?.[1] ?? text).replace(/[\s-]/g, '').toUpperCase();
  return CODE_PATTERN.test(candidate) ? candidate : null;
}

/** `BCDF-2345`. */
export function formatInviteCode(inviteCode) {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

export function getInviteUrl(inviteCode) {
  return `paceflock://join/${inviteCode}`;
}
