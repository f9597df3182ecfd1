import { LOCAL_INSERT_COLUMNS, LOCAL_INSERT_VALUES, LOCAL_UPDATE_ASSIGNMENTS } from './localWrite';

const SELECT_PHOTOS = `
  SELECT id, local_uri AS localUri, remote_key AS remoteKey, width, height,
    upload_state AS uploadState
  FROM photos`;

const SELECT_REFERENCED_IDS =
  'SELECT photo_id FROM palettes WHERE photo_id IS NOT NULL AND NOT deleted';

/** A photo's `localUri` is relative to the documents directory, or null without a local file. */
export function createPhotoRepository({ database, getTimestamp }) {
  async function setLocalUri(id, localUri) {
    await database.runStatement('UPDATE photos SET local_uri = ? WHERE id = ?', [localUri, id]);
  }

  return {
    getPhoto: (id) => database.selectRow(`${SELECT_PHOTOS} WHERE id = ?`, [id]),

    async savePhoto({ id, localUri, width, height }) {
      await database.runStatement(
        `INSERT INTO photos (id, local_uri, width, height, upload_state, ${LOCAL_INSERT_COLUMNS})
         VALUES ($id, $localUri, $width, $height, 'local', ${LOCAL_INSERT_VALUES})
         ON CONFLICT (id) DO UPDATE
         SET local_uri = $localUri, width = $width, height = $height, ${LOCAL_UPDATE_ASSIGNMENTS}`,
        { $id: id, $localUri: localUri, $width: width, $height: height, $now: getTimestamp() }
      );
    },

    /** Photos that have a local file and that no palette, other than deleted ones, refers to. */
    listUnreferencedPhotos: () =>
      database.selectRows(
        `${SELECT_PHOTOS} WHERE local_uri IS NOT NULL AND id NOT IN (${SELECT_REFERENCED_IDS})`
      ),

    /** The server accepts the bytes only after it has the photo's record and its palette. */
    listPhotosToUpload: () =>
      database.selectRows(
        `${SELECT_PHOTOS}
         WHERE local_uri IS NOT NULL AND remote_key IS NULL AND sync_state = 'synced'
           AND id IN (${SELECT_REFERENCED_IDS} AND sync_state = 'synced')`
      ),

    listPhotosToDownload: () =>
      database.selectRows(
        `${SELECT_PHOTOS}
         WHERE local_uri IS NULL AND remote_key IS NOT NULL AND id IN (${SELECT_REFERENCED_IDS})`
      ),

    setLocalUri,
    clearLocalUri: (id) => setLocalUri(id, null),

    async setUploadState(id, uploadState) {
      await database.runStatement('UPDATE photos SET upload_state = ? WHERE id = ?', [
        uploadState,
        id
      ]);
    }
  };
}
