/** The earned badges, newest first. */
export function listEarnedBadges(badges) {
  return badges
    .filter(({ earnedAt }) => earnedAt)
    .sort((first, second) => Date.parse(second.earnedAt) - Date.parse(first.earnedAt));
}

/** The earned badges, then the locked ones from the nearest to the farthest. */
export function sortBadges(badges) {
  const lockedBadges = badges
    .filter(({ earnedAt }) => !earnedAt)
    .sort((first, second) => second.progress - first.progress);
  return [...listEarnedBadges(badges), ...lockedBadges];
}
