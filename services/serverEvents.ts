import { isUnauthorized, type ApiSchemas } from '@/api/client';

import type { Account } from './account';
import { readAccountToken, sendAccountRequest } from './accountApi';
import { createBackoffTimer } from './backoffTimer';

interface ServerEventHandlers {
  /** Called on each connection. Events are not replayed, so catch up here. */
  onOpen(): void;
  onEvent(event: ApiSchemas['Event']): void;
}

/** Keeps a socket open until the returned function is called or the server refuses the token. */
export function listenToServerEvents(account: Account, { onOpen, onEvent }: ServerEventHandlers): () => void {
  const { apiUrl, network } = account.adapters;
  const reconnectTimer = createBackoffTimer(() => void connectSocket({ shouldCheckToken: true }));
  let socket: WebSocket | undefined;
  let isStopped = false;

  function scheduleReconnect(): void {
    if (!isStopped) reconnectTimer.schedule();
  }

  async function connectSocket({ shouldCheckToken }: { shouldCheckToken: boolean }): Promise<void> {
    try {
      // A failed handshake hides its status, so a plain request finds out whether the token is still valid.
      if (shouldCheckToken) await sendAccountRequest(account, { url: '/entitlements/current' });
      const token = await readAccountToken(account);
      if (isStopped) return;
      socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`, token);
      socket.onopen = () => {
        reconnectTimer.reset();
        if (!isStopped) onOpen();
      };
      socket.onmessage = ({ data }: MessageEvent<string>) => {
        if (!isStopped) onEvent(JSON.parse(data) as ApiSchemas['Event']);
      };
      socket.onclose = scheduleReconnect;
    } catch (error) {
      if (!isUnauthorized(error)) scheduleReconnect();
    }
  }

  void connectSocket({ shouldCheckToken: false });
  return () => {
    isStopped = true;
    reconnectTimer.reset();
    socket?.close();
  };
}
