import { randomUUID } from 'node:crypto';
import { expect } from './fixtures';

// Tests set the phone's clock inside one past week, so that they pass on any weekday and at any hour.
export const MONDAY = new Date('2026-06-08T07:00');
export const WEDNESDAY = new Date('2026-06-10T12:00');

/** A `beforeLaunch` function for `openApp`. */
export function setClockToWednesday({ fakes }) {
  return fakes.clock.setWallTime(WEDNESDAY.getTime());
}

export function setTargets({ api }, targets) {
  return api.put('/goals/2026-06-08', {
    distanceTargetM: null,
    paceTargetSPerKm: null,
    ...targets,
  });
}

/** Stores a plan, by default for Wednesday evening. */
export function createPlan({ api }, { startAt = new Date('2026-06-10T18:30'), ...fields } = {}) {
  return api.put(`/plans/${randomUUID()}`, {
    title: 'Tempo 5K',
    sport: 'run',
    startAt,
    utcOffsetMinutes: -startAt.getTimezoneOffset(),
    targetDistanceM: 5000,
    targetPaceSPerKm: 300,
    ...fields,
  });
}

export async function openTrainingPane({ page }, name) {
  await page.getByRole('tab', { name: 'Training' }).click();
  await page.getByRole('tab', { name }).click();
}

export function getCelebration(page) {
  return page.getByRole('dialog', { name: /goals? met!/ });
}

export function expectDistancePercent(page, percent) {
  return expect(page.getByRole('progressbar', { name: 'Weekly distance' })).toHaveAttribute(
    'aria-valuenow',
    String(percent),
  );
}
