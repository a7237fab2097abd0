import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';

/** Hosts a public 5K that starts in two days, on the hour. `fields` takes those of `POST /events`. */
export function createEvent(host, fields) {
  return host.api.post('/events', {
    title: 'Social 5K',
    sport: 'run',
    startAt: startOfHour(addDays(new Date(), 2)),
    // Far from the demo city, whose nearby list other tests read.
    meetLat: 10,
    meetLng: 10,
    targetDistanceM: 5000,
    visibility: 'public',
    ...fields,
  });
}

export function attendEvent(user, event) {
  return user.api.put(`/events/${event.id}/rsvp`, { going: true });
}

export async function openEventsPane(page) {
  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();
}
