/** Runs asynchronous operations one at a time, in call order. */
export class SerialExecutor {
  private lastOperation: Promise<unknown> = Promise.resolve();

  run<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    // The caller receives the rejection; it must not stop later operations.
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
