import { compileSchema, findOperation } from '../contract.js';
import { ApiError } from '../errors.js';

function assertMatchesSchema(validate, value, label) {
  if (validate(value)) return;
  const [{ instancePath, message }] = validate.errors;
  throw new ApiError('invalid_request', `${label}${instancePath} ${message}`);
}

function createParameterCheck({ name, in: location, required, schema }) {
  const validate = compileSchema(schema);
  return (request) => {
    const value = location === 'path' ? request.params[name] : request.query[name];
    if (required || value !== undefined) assertMatchesSchema(validate, value, name);
  };
}

function createBodyCheck({ content }) {
  const [[contentType, { schema }]] = Object.entries(content);
  const validate = contentType === 'application/json' && compileSchema(schema);
  return (request) => {
    // `request.is` returns null, not false, for a request without a body.
    if (request.is(contentType) === false) {
      throw new ApiError('unsupported_media_type', `Content-Type must be ${contentType}.`);
    }
    if (validate) assertMatchesSchema(validate, request.body, 'body');
  };
}

/** Validates the parameters and the body of a request against `operationId` in openapi.yaml. */
export function validateRequest(operationId) {
  const { parameters = [], requestBody } = findOperation(operationId);
  const checks = parameters.map(createParameterCheck);
  if (requestBody) checks.push(createBodyCheck(requestBody));

  return (request, response, next) => {
    for (const check of checks) check(request);
    next();
  };
}
