import { readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findInvalidNode(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && !node.isNamed() && node.text() === '')) {
    return node;
  }
  return node.children().map(findInvalidNode).find(Boolean);
}

function parseSource(language, text) {
  const invalidNode = findInvalidNode(parse(language, text).root());
  if (invalidNode) throw new Error(`syntax error on line ${invalidNode.range().start.line + 1}`);
}

function parseXml(text) {
  const { err: error } = XMLValidator.validate(text);
  if (error) throw new Error(`${error.msg} (line ${error.line})`);
}

function parsePropertyList(text) {
  parseXml(text);
  plist.parse(text);
}

const PARSERS = {
  '.entitlements': parsePropertyList,
  '.json': JSON.parse,
  '.kt': (text) => parseSource('kotlin', text),
  '.plist': parsePropertyList,
  '.storyboard': parseXml,
  '.svg': parseXml,
  '.swift': (text) => parseSource('swift', text),
  '.xcprivacy': parsePropertyList,
  '.xcscheme': parseXml,
  '.xml': parseXml,
};

/** Returns one message for each of `files` that does not parse. */
export function checkSyntax(files) {
  return files.flatMap((file) => {
    try {
      PARSERS[path.extname(file)]?.(readFileSync(file, 'utf8'));
      return [];
    } catch (error) {
      return [`${file}: ${error.message}`];
    }
  });
}
