import { spawnSync } from 'node:child_process';
import path from 'node:path';

import concurrently from 'concurrently';

import { EXPO_OFFLINE_ENVIRONMENT, PORTS } from './environment';

const SERVER_BINARY = path.resolve('output', `dev-server-${PORTS.api}`);

// Built first, so that the compiler's and the server's errors are not mixed into Expo's output.
const build = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], { stdio: 'inherit' });
if (build.error) console.error('Go is not on PATH. Install it from https://go.dev/dl/ and run this command again.');
if (build.status !== 0) process.exit(1);

const { result } = concurrently(
  [
    { command: `"${SERVER_BINARY}"`, cwd: 'server', env: { PORT: PORTS.api } },
    { command: 'tsx dev/printing/server.ts' },
    { command: `expo start dev --port ${PORTS.metro}`, env: EXPO_OFFLINE_ENVIRONMENT },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);
// The command that failed has already printed its reason.
result.catch(() => process.exit(1));
