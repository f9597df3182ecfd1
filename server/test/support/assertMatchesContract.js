import assert from 'node:assert/strict';
import { contract, getSchemaValidator } from '../../src/contract.js';

const FAILURE_POINTER = '#/components/responses/Failure';

function escapePointerToken(token) {
  return token.replaceAll('/', '~1');
}

function findContractPath(pathname) {
  return Object.keys(contract.paths).find((path) =>
    new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`).test(pathname)
  );
}

/** Throws unless openapi.yaml declares the status, content type and body of `response`. */
export function assertMatchesContract(response) {
  const { request, status, type, body } = response;
  const label = `${request.method} ${request.url} ${status}`;
  const method = request.method.toLowerCase();
  const path = findContractPath(new URL(request.url).pathname);
  const declaredResponse = contract.paths[path]?.[method]?.responses[status];
  assert(declaredResponse || status >= 400, `${label}: undeclared status`);
  if (status === 204) return;

  const responsePointer = declaredResponse
    ? (declaredResponse.$ref ?? `#/paths/${escapePointerToken(path)}/${method}/responses/${status}`)
    : FAILURE_POINTER;
  const validateBody = getSchemaValidator(
    `${responsePointer}/content/${escapePointerToken(type)}/schema`
  );
  assert(validateBody, `${label}: undeclared content type ${type}`);
  if (type === 'application/json') {
    assert(validateBody(body), `${label}: ${JSON.stringify(validateBody.errors)}`);
  }
}
