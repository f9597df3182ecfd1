const SELECT_VERSIONS = `
  SELECT 'palette ' || id AS key, updated_at AS updatedAt, name, deleted FROM palettes
  UNION ALL SELECT 'like ' || palette_id, updated_at, NULL, deleted FROM likes
  ORDER BY key`;

/** Resolves to the current version of every palette and like of `device`, deleted ones included. */
export function listVersions(device) {
  return device.database.selectRows(SELECT_VERSIONS);
}

/** Tracks which writes each account must contain, and which writes it may contain. */
export function createSyncModel(devices, emails) {
  const writesByDevice = new Map(devices.map((device) => [device, []]));
  const requiredByEmail = new Map(emails.map((email) => [email, []]));
  const permittedByEmail = new Map(emails.map((email) => [email, []]));

  return {
    /** Runs `write` on `device` and records the versions that it produced. */
    async recordWrite(device, write) {
      const previousVersions = new Set(
        (await listVersions(device)).map((version) => JSON.stringify(version))
      );
      await write();
      const versions = (await listVersions(device)).filter(
        (version) => !previousVersions.has(JSON.stringify(version))
      );
      writesByDevice.get(device).push(...versions);
      const { email } = await device.accountRepository.getAccount();
      permittedByEmail.get(email)?.push(...versions);
    },

    /** The user agreed to add everything on `device` to the account of `email`. */
    async recordConsent(device, email) {
      permittedByEmail.get(email).push(...(await listVersions(device)));
    },

    recordSuccessfulSync(device, email) {
      requiredByEmail.get(email).push(...writesByDevice.get(device));
    },
    recordDeviceReset: (device) => writesByDevice.set(device, []),
    recordAccountDeletion: (email) => requiredByEmail.set(email, []),

    /** Returns the required writes that `versions` neither contain nor supersede. */
    findLostWrites(email, versions) {
      const isKept = (write) =>
        versions.some(({ key, updatedAt }) => key === write.key && updatedAt >= write.updatedAt);
      return requiredByEmail.get(email).filter((write) => !isKept(write));
    },

    /** Returns the `versions` that nobody wrote in, or agreed to add to, the account of `email`. */
    findForeignVersions(email, versions) {
      const permitted = new Set(
        permittedByEmail.get(email).map((version) => JSON.stringify(version))
      );
      return versions.filter((version) => !permitted.has(JSON.stringify(version)));
    }
  };
}
