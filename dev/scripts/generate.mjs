// Merges server/openapi/*.yaml into server/openapi.yaml, then generates the server's Gin interface
// and the app's API types and field limits from it. With --check, fails when any output was stale.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import YAML from 'yaml';

const SOURCE_DIRECTORY = 'server/openapi';
const BASE_FILE_NAME = 'base.yaml';
const DOCUMENT_PATH = 'server/openapi.yaml';
const GO_PATH = 'server/internal/api/oapi/oapi.gen.go';
const TYPES_PATH = 'src/data/api/schema.d.ts';
const FIELD_LIMITS_PATH = 'src/data/api/fieldLimits.json';
const OUTPUT_PATHS = [DOCUMENT_PATH, GO_PATH, TYPES_PATH, FIELD_LIMITS_PATH];
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum'];
const HTTP_METHODS = ['get', 'put', 'post', 'patch', 'delete'];

function readSource(fileName) {
  return YAML.parse(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'), (key, value) => {
    // oapi-codegen maps a bare number to float32, which rounds coordinates.
    if (value?.type === 'number' && value.format !== 'double') {
      throw new Error(`${fileName}: "${key}" has type number without "format: double"`);
    }
    return value;
  });
}

function mergeEntries(target, entries, fileName) {
  for (const [name, value] of Object.entries(entries)) {
    if (name in target) throw new Error(`${fileName}: "${name}" is defined in another file`);
    target[name] = value;
  }
}

function buildDocument() {
  const document = readSource(BASE_FILE_NAME);
  const fileNames = readdirSync(SOURCE_DIRECTORY).filter(
    (name) => name.endsWith('.yaml') && name !== BASE_FILE_NAME,
  );
  for (const fileName of fileNames.sort()) {
    const { paths = {}, components = {} } = readSource(fileName);
    mergeEntries(document.paths, paths, fileName);
    for (const [section, entries] of Object.entries(components)) {
      document.components[section] ??= {};
      mergeEntries(document.components[section], entries, fileName);
    }
  }

  const operations = Object.values(document.paths).flatMap((pathItem) =>
    HTTP_METHODS.flatMap((method) => pathItem[method] ?? []),
  );
  for (const operation of operations) {
    operation.responses.default ??= { $ref: '#/components/responses/ErrorResponse' };
  }
  return document;
}

function mapNonEmptyValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, transform(value)])
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}

/** Returns the limits of each property by schema name, so that forms enforce the server's rules. */
function buildFieldLimits(schemas) {
  function getLimits(property) {
    const reference = property.$ref ?? property.allOf?.[0].$ref;
    const resolved = reference ? schemas[path.posix.basename(reference)] : property;
    return Object.fromEntries(
      Object.entries(resolved).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
    );
  }
  return mapNonEmptyValues(schemas, (schema) =>
    mapNonEmptyValues(schema.properties ?? {}, getLimits),
  );
}

function readOutput(outputPath) {
  return existsSync(outputPath) ? readFileSync(outputPath, 'utf8') : null;
}

const previousOutputs = OUTPUT_PATHS.map(readOutput);

const mergedDocument = buildDocument();
const documentText = YAML.stringify(mergedDocument, { aliasDuplicateObjects: false });
writeFileSync(
  DOCUMENT_PATH,
  `# Generated from ${SOURCE_DIRECTORY}/ by "npm run generate". Do not edit.\n${documentText}`,
);
execFileSync('go', ['-C', path.dirname(GO_PATH), 'generate', 'generate.go'], { stdio: 'inherit' });
mkdirSync(path.dirname(TYPES_PATH), { recursive: true });
writeFileSync(TYPES_PATH, COMMENT_HEADER + astToString(await openapiTypescript(documentText)));
const fieldLimits = buildFieldLimits(mergedDocument.components.schemas);
writeFileSync(FIELD_LIMITS_PATH, `${JSON.stringify(fieldLimits, null, 2)}\n`);

const stalePaths = OUTPUT_PATHS.filter(
  (outputPath, index) => readOutput(outputPath) !== previousOutputs[index],
);
if (process.argv.includes('--check') && stalePaths.length > 0) {
  console.error(`Stale generated files were rewritten; commit them: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
