/** For a best-effort native call, whose failure neither the app nor the user can act on. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
