// Replaces the global WebSocket, and lets a test act as the server.

import type { ClientFrame, ServerFrame } from '../src/services/api';

export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentFrames: ClientFrame[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  completeHandshake() {
    this.onopen?.();
    this.emitFrame({ type: 'ready', heartbeatIntervalSeconds: 20 });
  }

  emitFrame(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}

/** Returns the socket that the app opened last. */
export function getSocket() {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error('Expected the app to have opened a WebSocket');
  return socket;
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
