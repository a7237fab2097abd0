import { getCurrentStreak } from './getCurrentStreak';

const STREAK = { weekCount: 9, lastWeekStart: '2026-12-28' };

test('a streak lasts through the week after its last session', () => {
  expect(getCurrentStreak(STREAK, new Date(2027, 0, 10, 23, 59))).toBe(9);
});

test('a streak ends after a whole week without a session', () => {
  expect(getCurrentStreak(STREAK, new Date(2027, 0, 11, 0, 0))).toBe(0);
});

test('an athlete without sessions has no streak', () => {
  expect(getCurrentStreak(null)).toBe(0);
});
