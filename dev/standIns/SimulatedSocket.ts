type SocketEventType = 'open' | 'message' | 'error' | 'close';
type SocketListener = (event: object) => void;

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;

/** The receiving side of a WebSocket with no network under it. Like a real one, it reports events asynchronously. */
export class SimulatedSocket {
  readyState = CONNECTING;
  onopen: SocketListener | null = null;
  onmessage: SocketListener | null = null;
  onerror: SocketListener | null = null;
  onclose: SocketListener | null = null;
  private listeners: { type: SocketEventType; listener: SocketListener }[] = [];

  constructor({ isAccepted }: { isAccepted: boolean }) {
    void Promise.resolve().then(() => {
      if (this.readyState !== CONNECTING) return;
      if (isAccepted) this.readyState = OPEN;
      this.emitEvent(isAccepted ? 'open' : 'error');
      if (!isAccepted) this.close();
    });
  }

  addEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners.push({ type, listener });
  }

  removeEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners = this.listeners.filter((entry) => entry.type !== type || entry.listener !== listener);
  }

  close(): void {
    if (this.readyState === CLOSED) return;
    this.readyState = CLOSED;
    void Promise.resolve().then(() => this.emitEvent('close'));
  }

  receiveMessage(data: string): void {
    if (this.readyState === OPEN) this.emitEvent('message', { data });
  }

  asWebSocket(): WebSocket {
    return this as unknown as WebSocket;
  }

  private emitEvent(type: SocketEventType, fields: object = {}): void {
    const event = { type, ...fields };
    this[`on${type}`]?.(event);
    this.listeners.filter((entry) => entry.type === type).forEach((entry) => entry.listener(event));
  }
}
