import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

export const CONTRACT_PATH = path.join(import.meta.dirname, '../openapi.yaml');
export const contract = YAML.parse(readFileSync(CONTRACT_PATH, 'utf8'));

// Strict mode rejects the OpenAPI keywords that surround the schemas.
const ajv = addFormats(new Ajv({ strict: false })).addSchema(contract, 'contract');

/** Returns the Ajv validation function of the schema at the JSON pointer `pointer`. */
export function getSchemaValidator(pointer) {
  return ajv.getSchema(`contract${pointer}`);
}
