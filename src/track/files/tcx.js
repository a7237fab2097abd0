import { createFix, createLeg } from './legs';
import { classifySport } from './sports';
import { assignTime, parseNumber, parseOptionalNumber } from './xmlValues';

/** @returns {import('./xml').XmlHandler} */
export function createTcxHandler() {
  const legs = [];
  let leg = null;
  let fix = null;
  let lapTrackCount = 0;

  function openElement(name, { attributes }) {
    if (name === 'activity' || name === 'course') {
      const sportLabel = attributes.sport ?? '';
      leg = createLeg({ isRoute: name === 'course', sportLabel, sport: classifySport(sportLabel) });
      legs.push(leg);
    } else if (name === 'lap') {
      lapTrackCount = 0;
    } else if (name === 'track' && leg) {
      // A new lap continues the line. A further track within one lap follows a pause.
      if (lapTrackCount > 0) leg.lines.push([]);
      lapTrackCount += 1;
    } else if (name === 'trackpoint' && leg) {
      fix = createFix();
      leg.lines.at(-1).push(fix);
    }
  }

  function closePointElement(name, text) {
    if (name === 'trackpoint') fix = null;
    else if (name === 'time') assignTime(leg, fix, text);
    else if (name === 'latitudedegrees') fix.lat = parseNumber(text);
    else if (name === 'longitudedegrees') fix.lng = parseNumber(text);
    else if (name === 'altitudemeters') fix.altM = parseOptionalNumber(text);
  }

  function closeElement(name, text, parentName) {
    if (!leg) return;
    if (fix) closePointElement(name, text);
    else if (name === 'activity' || name === 'course') leg = null;
    else if (name === 'name' && parentName === 'course') leg.name = text;
    // An activity has no name, and apps put their title in its notes.
    else if (name === 'notes' && parentName === 'activity') [leg.name] = text.split(/[\r\n]/);
  }

  return { openElement, closeElement, getLegs: () => legs };
}
