import { FAILURE_KINDS } from '../../network/ApiError';
import { MAX_PUSH_COUNT, pushBatch } from '../../network/sync';

function isEmptyBatch(batch) {
  return Object.values(batch).every((records) => records.length === 0);
}

function selectRecords(batch, references) {
  const selection = { palettes: [], likes: [], photos: [] };
  for (const { collection, index } of references) {
    selection[collection].push(batch[collection][index]);
  }
  return selection;
}

/** Pushes until nothing is pending. Rejected records become `error`, and the rest are sent again. */
export async function pushChanges({ sendRequest, syncRepository }) {
  let batch = await syncRepository.getPendingBatch(MAX_PUSH_COUNT);
  while (!isEmptyBatch(batch)) {
    try {
      await pushBatch(sendRequest, batch);
      await syncRepository.setSyncState(batch, 'synced');
    } catch (error) {
      if (error.kind !== FAILURE_KINDS.invalidRecords || error.invalidRecords.length === 0)
        throw error;
      await syncRepository.setSyncState(selectRecords(batch, error.invalidRecords), 'error');
    }
    batch = await syncRepository.getPendingBatch(MAX_PUSH_COUNT);
  }
}
