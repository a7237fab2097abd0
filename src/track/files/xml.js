import { DecodeUTF8, strFromU8 } from 'fflate';
import sax from 'sax';
import { hasSignature } from './decompression';
import { createGpxHandler } from './gpx';
import { createTcxHandler } from './tcx';
import { TrackFileError } from './TrackFileError';

/**
 * Element and attribute names are lowercase, and `name` has no namespace prefix.
 *
 * @typedef {object} XmlHandler
 * @property {(name: string, tag: { name: string, attributes: object }) => void} openElement
 * @property {(name: string, text: string, parentName?: string) => void} closeElement
 * @property {() => import('./legs').Leg[]} getLegs
 */

const SLICE_BYTES = 16 * 1024;
const IS_LATIN_1 = true;
const XML_START = /^(\xEF\xBB\xBF|\s)*</;
const LATIN_1_DECLARATION = /^\s*<\?xml[^>]+encoding=["'](iso-8859-1|windows-1252)["']/i;

function createHandler(rootName) {
  if (rootName === 'gpx') return createGpxHandler();
  if (rootName === 'trainingcenterdatabase') return createTcxHandler();
  throw new TrackFileError('unknown_format');
}

function createDocumentParser() {
  // Strict mode would refuse a whole recording over an unescaped `&` in its title.
  const parser = sax.parser(false, { lowercase: true, noscript: true, position: false });
  const openNames = [];
  let handler = null;
  let text = '';

  function appendText(part) {
    text += part;
  }

  parser.ontext = appendText;
  parser.oncdata = appendText;
  parser.onopentag = (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    handler ??= createHandler(name);
    handler.openElement(name, tag);
    openNames.push(name);
    text = '';
  };
  parser.onclosetag = () => {
    handler.closeElement(openNames.pop(), text.trim(), openNames.at(-1));
    text = '';
  };
  parser.onerror = (cause) => {
    throw new TrackFileError('malformed', { cause });
  };

  return {
    write: (part) => parser.write(part),
    getLegs() {
      if (!handler || openNames.length > 0) throw new TrackFileError('malformed');
      return handler.getLegs();
    },
  };
}

/** Parses GPX or TCX slice by slice, without building the document's tree. */
export async function parseXml(bytes, yieldControl) {
  if (hasSignature(bytes, '\xFF\xFE') || hasSignature(bytes, '\xFE\xFF')) {
    throw new TrackFileError('unsupported_encoding');
  }
  const prolog = strFromU8(bytes.subarray(0, SLICE_BYTES), IS_LATIN_1);
  if (!XML_START.test(prolog)) throw new TrackFileError('unknown_format');

  const isLatin1 = LATIN_1_DECLARATION.test(prolog);
  const parser = createDocumentParser();
  const utf8Decoder = new DecodeUTF8(parser.write);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    const slice = bytes.subarray(start, start + SLICE_BYTES);
    if (isLatin1) parser.write(strFromU8(slice, IS_LATIN_1));
    else utf8Decoder.push(slice);
    await yieldControl();
  }
  return parser.getLegs();
}
