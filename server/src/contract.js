import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

const CONTRACT_URL = new URL('../openapi.yaml', import.meta.url);

export const contract = YAML.parse(readFileSync(CONTRACT_URL, 'utf8'));

// `example` is an OpenAPI annotation that JSON Schema does not define.
const ajv = addFormats(new Ajv({ keywords: ['example'] }));
for (const [name, schema] of Object.entries(contract.components.schemas)) {
  ajv.addSchema(schema, `#/components/schemas/${name}`);
}

/** Returns the cached Ajv validation function of `schema`, a schema object of the contract. */
export function compileSchema(schema) {
  return ajv.compile(schema);
}

export function findOperation(operationId) {
  return Object.values(contract.paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .find((operation) => operation.operationId === operationId);
}
