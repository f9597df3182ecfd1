import { FAILURE_KINDS } from '../../network/ApiError';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { transferPhotos } from './transferPhotos';

/**
 * One sync run. `context` holds the repositories, an authorized `sendRequest`, `photoFiles` and
 * `onRemoteChange`. Every step is safe to repeat, so a run can be interrupted anywhere.
 */
export async function runSync(context) {
  let quotaError = null;
  try {
    await pushChanges(context);
  } catch (error) {
    if (error.kind !== FAILURE_KINDS.quotaExceeded) throw error;
    // A full account still receives the changes of other devices.
    quotaError = error;
  }
  await pullChanges(context);
  await transferPhotos(context);
  if (quotaError) throw quotaError;
  await context.accountRepository.recordSuccess();
}
