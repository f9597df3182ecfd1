import { createAccountRepository } from './accountRepository';
import { createLikeRepository } from './likeRepository';
import { createPaletteRepository } from './paletteRepository';
import { createPhotoRepository } from './photoRepository';
import { createSyncRepository } from './syncRepository';

/** `database` comes from `createDatabase`; `getNow` returns the device's time in milliseconds. */
export function createRepositories({ database, getNow = Date.now }) {
  const dependencies = { database, getTimestamp: () => new Date(getNow()).toISOString() };

  return {
    paletteRepository: createPaletteRepository(dependencies),
    likeRepository: createLikeRepository(dependencies),
    photoRepository: createPhotoRepository(dependencies),
    accountRepository: createAccountRepository(dependencies),
    syncRepository: createSyncRepository(dependencies)
  };
}
