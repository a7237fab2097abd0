/** `Run · Today · 5.62 km`, leaving out the parts that are empty. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `joinDetails` with no-break spaces, so that a line wraps only between two parts. */
export function joinShortDetails(...parts) {
  return joinDetails(...parts.map((part) => part && part.replaceAll(' ', '\u00A0')));
}

/** `MR` for Maya Reyes, `M` for Maya. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  // Spreading splits by code point, so a character outside the basic plane stays whole.
  return outerWords.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** The first `maxLength` code points of `text`, which is how the server counts length. */
export function truncateText(text, maxLength) {
  return [...text].slice(0, maxLength).join('');
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}
