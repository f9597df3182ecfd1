/** Returns `enqueueTask(task)`, which runs async tasks one at a time and returns the task's promise. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  };
}
