export const TIMED_OUT = Symbol('timedOut');

/** Settles as `promise` does, or resolves with `TIMED_OUT` after `timeoutMs`. A later outcome is ignored. */
export function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | typeof TIMED_OUT> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
