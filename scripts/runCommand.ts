import { spawnSync } from 'node:child_process';

/** Runs `command` on this terminal, and exits with its status if it fails. */
export function runCommand(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (error) console.error(`${command} could not be started: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}
