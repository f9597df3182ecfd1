import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'fandeck-sync';
const MINIMUM_INTERVAL_MINUTES = 60;

async function updateRegistration(isSignedIn) {
  try {
    if (isSignedIn) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES
      });
    } else {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  } catch (error) {
    // The foreground triggers still sync.
    console.warn(`Cannot update the registration of background task ${TASK_NAME}`, error);
  }
}

/**
 * Defines the background task and keeps it registered while a user is signed in. Call it in the
 * global scope of the entry point: the system starts the task without rendering the app.
 */
export function defineBackgroundSync(syncStore) {
  TaskManager.defineTask(TASK_NAME, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    await syncStore.getState().syncNow();
    return syncStore.getState().failureKind === null ? Success : Failed;
  });

  syncStore.subscribe((state, previousState) => {
    if (state.user !== previousState.user) updateRegistration(state.user !== null);
  });
}
