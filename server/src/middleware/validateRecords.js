import { compileSchema, contract } from '../contract.js';
import { ApiError } from '../errors.js';

const ID_FIELD_BY_COLLECTION = { palettes: 'id', likes: 'paletteId', photos: 'id' };

function findInvalidRecords(collection, records) {
  const { items, maxItems } = contract.components.schemas.PushRequest.properties[collection];
  // validateRequest rejects a missing or oversized array as a whole.
  if (!Array.isArray(records) || records.length > maxItems) return [];

  const matchesSchema = compileSchema(items);
  const idField = ID_FIELD_BY_COLLECTION[collection];
  const seenIds = new Set();
  const invalidRecords = [];
  for (const [index, record] of records.entries()) {
    if (matchesSchema(record) && !seenIds.has(record[idField])) {
      seenIds.add(record[idField]);
    } else {
      invalidRecords.push({ collection, index });
    }
  }
  return invalidRecords;
}

/**
 * Rejects a push with the index of every invalid record, so that the client can resend the others.
 * validateRequest stops at the first error and cannot detect a repeated id.
 */
export function validateRecords(request, response, next) {
  const details = Object.keys(ID_FIELD_BY_COLLECTION).flatMap((collection) =>
    findInvalidRecords(collection, request.body?.[collection])
  );
  if (details.length > 0) {
    const message = 'The records in `details` violate their schema or repeat an id.';
    throw new ApiError('invalid_records', message, { details });
  }
  next();
}
