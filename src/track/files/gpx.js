import { createFix, createLeg } from './legs';
import { classifySport } from './sports';
import { assignTime, parseNumber, parseOptionalNumber } from './xmlValues';

/** The numeric elements inside a point. GPX has none for accuracy, so apps use extensions. */
const FIX_FIELDS = new Map([
  ['ele', 'altM'],
  ['accuracy', 'accuracyM'],
  ['accuracy_horizontal', 'accuracyM'],
  ['hacc', 'accuracyM'],
]);

/** Reads the extensions that the server's GPX writer adds to a session. */
function readPaceflockElement({ name, attributes }, leg, fix) {
  if (name === 'paceflock:session') {
    leg.exported = {
      startedAt: Date.parse(attributes.startedat),
      endedAt: Date.parse(attributes.endedat),
      timeZone: attributes.timezone,
      pointCount: parseNumber(attributes.pointcount),
      modeChanges: [],
    };
  } else if (name === 'paceflock:segment') {
    leg.exported?.modeChanges.push({
      mode: attributes.mode,
      startS: parseNumber(attributes.starts),
    });
  } else if (name === 'paceflock:totals' && fix) {
    fix.totals = {
      distanceM: parseNumber(attributes.distancem),
      movingTimeS: parseNumber(attributes.movingtimes),
      elevGainM: parseNumber(attributes.elevgainm),
    };
  }
}

/** @returns {import('./xml').XmlHandler} */
export function createGpxHandler() {
  const legs = [];
  let documentName = '';
  let leg = null;
  let fix = null;

  function openElement(name, tag) {
    if (name === 'trk' || name === 'rte') {
      leg = createLeg({ isRoute: name === 'rte' });
      legs.push(leg);
    }
    if (!leg) return;
    if (name === 'trkseg') {
      leg.lines.push([]);
    } else if (name === 'trkpt' || name === 'rtept') {
      fix = createFix({
        lat: parseNumber(tag.attributes.lat),
        lng: parseNumber(tag.attributes.lon),
      });
      leg.lines.at(-1).push(fix);
    } else {
      readPaceflockElement(tag, leg, fix);
    }
  }

  function closePointElement(name, text) {
    if (name === 'trkpt' || name === 'rtept') fix = null;
    else if (name === 'time' && Number.isNaN(fix.t)) assignTime(leg, fix, text);
    else if (FIX_FIELDS.has(name)) fix[FIX_FIELDS.get(name)] = parseOptionalNumber(text);
  }

  function closeElement(name, text, parentName) {
    if (fix) {
      closePointElement(name, text);
    } else if (parentName === 'trk' || parentName === 'rte') {
      if (name === 'name') leg.name = text;
      if (name === 'type') Object.assign(leg, { sportLabel: text, sport: classifySport(text) });
    } else if (name === 'name' && (parentName === 'metadata' || parentName === 'gpx')) {
      documentName = text;
    }
  }

  function getLegs() {
    return legs.map((parsedLeg) => ({ ...parsedLeg, name: parsedLeg.name || documentName }));
  }

  return { openElement, closeElement, getLegs };
}
