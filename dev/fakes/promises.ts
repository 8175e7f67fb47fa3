/** Returns a promise that never settles, like a native call that hangs. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}
