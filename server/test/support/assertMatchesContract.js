import assert from 'node:assert/strict';
import { compileSchema, contract } from '../../src/contract.js';

function findResponses(method, url) {
  const { pathname } = new URL(url);
  const path = Object.keys(contract.paths).find((template) =>
    new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname)
  );
  return contract.paths[path]?.[method.toLowerCase()]?.responses ?? {};
}

function resolveResponse(declaration = contract.components.responses.Failure) {
  const sharedName = declaration.$ref?.split('/').at(-1);
  return sharedName ? contract.components.responses[sharedName] : declaration;
}

/** Throws unless openapi.yaml declares the status, content type and body of the response. */
export function assertMatchesContract({ request, status, type, body }) {
  const label = `${request.method} ${request.url} ${status}`;
  const declaration = findResponses(request.method, request.url)[status];
  assert(declaration || status >= 400, `${label}: undeclared status`);
  if (status === 204) return;

  const content = resolveResponse(declaration).content[type];
  assert(content, `${label}: undeclared content type ${type}`);
  if (type === 'application/json') {
    const validate = compileSchema(content.schema);
    assert(validate(body), `${label}: ${JSON.stringify(validate.errors)}`);
  }
}
