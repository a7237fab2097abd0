/** Minutes east of UTC in the phone's time zone at `instant`. */
export function getPhoneOffsetMinutes(instant) {
  return -new Date(instant).getTimezoneOffset();
}

/** The zone with `utcOffsetMinutes`, to the hour. An Etc zone counts westward. */
export function getFixedOffsetZone(utcOffsetMinutes) {
  const hoursWest = Math.round(-utcOffsetMinutes / 60);
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
