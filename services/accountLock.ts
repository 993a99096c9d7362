import type { Account } from './account';

type RunExclusive = <Result>(account: Account, runTask: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the earlier tasks of the same account have settled. */
export function createAccountLock(): RunExclusive {
  const lastTasksByAccount = new WeakMap<Account, Promise<unknown>>();
  return (account, runTask) => {
    const task = (lastTasksByAccount.get(account) ?? Promise.resolve()).then(runTask);
    lastTasksByAccount.set(
      account,
      task.catch(() => undefined),
    );
    return task;
  };
}
