/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialExecutor() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function runInOrder<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
