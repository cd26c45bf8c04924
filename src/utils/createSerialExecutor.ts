/** Returns a function that starts each task after the previous one has settled. */
export function createSerialExecutor() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
