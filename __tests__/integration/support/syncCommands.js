import { createJpegBytes } from './device';

// Every command receives `{ device, devices, model, email, name, number }`. `number` is random.

const BUNDLED_PALETTE_ID = '00000000-0000-4000-8000-000000000001';
const RESPONSE_PATHS = ['/sync/push', '/sync/pull', '/photos'];
const CLOCK_STEPS_MS = [-86_400_000, -1000, 1, 1000, 86_400_000];

function pickItem(items, number) {
  return items[number % items.length];
}

async function pickPalette({ device, number }) {
  return pickItem(await device.paletteRepository.listPalettes(), number);
}

async function syncDevice({ device, model }) {
  const { store } = device;
  await device.syncNow();
  // A retry on a timer would make the run depend on the machine's speed.
  await device.getState().cancelSync();
  device.proxy.clearFaults();
  const { user, failureKind } = store.getState();
  const wasRestarted = store !== device.store;
  if (user && !failureKind && !wasRestarted) model.recordSuccessfulSync(device, user.email);
}

async function signIn({ device, model, email }, resolveConflict) {
  await device.getState().signOut();
  const account = await device.accountRepository.getAccount();
  if (account.userId === null) await model.recordConsent(device, email);
  const conflict = await device.submitCode(email);
  if (conflict) await resolveConflict(conflict);
  await syncDevice({ device, model });
}

export const WRITE_COMMANDS = {
  createPalette: ({ device, model, name }) =>
    model.recordWrite(device, () => device.savePalette({ name })),

  createPhotoPalette: ({ device, model, name }) =>
    model.recordWrite(device, () => device.savePhotoPalette(createJpegBytes(name), { name })),

  async editPalette({ device, model, name, number }) {
    const palette = await pickPalette({ device, number });
    if (palette) await model.recordWrite(device, () => device.savePalette({ ...palette, name }));
  },

  async deletePalette({ device, model, number }) {
    const palette = await pickPalette({ device, number });
    if (palette)
      await model.recordWrite(device, () => device.paletteRepository.deletePalette(palette.id));
  },

  async toggleLike({ device, model, number }) {
    const palettes = await device.paletteRepository.listPalettes();
    const id = pickItem([BUNDLED_PALETTE_ID, ...palettes.map((palette) => palette.id)], number);
    const isLiked = (await device.likeRepository.listLikedIds()).includes(id);
    await model.recordWrite(device, () => device.likeRepository.setLiked(id, !isLiked));
  }
};

export const SYNC_COMMANDS = {
  syncDevice,

  syncConcurrently: ({ devices, model }) =>
    Promise.all(devices.map((device) => syncDevice({ device, model }))),

  async loseResponse({ device, model, number }) {
    device.proxy.dropResponse(pickItem(RESPONSE_PATHS, number));
    await syncDevice({ device, model });
  },

  async editDuringPush(context) {
    context.device.proxy.interceptResponse('/sync/push', () => WRITE_COMMANDS.editPalette(context));
    await syncDevice(context);
  },

  async restartDuringSync({ device, model, number }) {
    device.proxy.interceptResponse(pickItem(RESPONSE_PATHS, number), device.launchApp);
    await syncDevice({ device, model });
  },

  shiftClock({ device, number }) {
    device.now += pickItem(CLOCK_STEPS_MS, number);
  }
};

export const ACCOUNT_COMMANDS = {
  signOut: ({ device }) => device.getState().signOut(),

  signInAndAdd: ({ device, model, email }) =>
    signIn({ device, model, email }, async (conflict) => {
      await model.recordConsent(device, email);
      await conflict.addRecords();
    }),

  signInAndRemove: ({ device, model, email }) =>
    signIn({ device, model, email }, async (conflict) => {
      model.recordDeviceReset(device);
      await conflict.removeRecords();
    }),

  signInAndCancel: (context) => signIn(context, (conflict) => conflict.cancelSignIn()),

  async deleteAccount({ device, model }) {
    const { user, deleteAccount } = device.getState();
    if (!user) return;
    try {
      await deleteAccount();
      model.recordAccountDeletion(user.email);
    } catch (error) {
      if (error.kind !== 'unauthorized') throw error;
      // Another device deleted the account first.
      await syncDevice({ device, model });
    }
  }
};
