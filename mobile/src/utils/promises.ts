/** Settles as `promise` does, or resolves with `timeoutValue` after `timeoutMs`. */
export function resolveWithin<Value>(promise: Promise<Value>, timeoutMs: number, timeoutValue: Value): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
