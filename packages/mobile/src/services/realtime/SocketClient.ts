// One session's WebSocket: authenticates, detects a dead connection and reconnects with backoff.

import type { ClientFrame, ServerFrame } from '../api';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const MAX_MISSED_HEARTBEAT_COUNT = 2;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface SocketClientOptions {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  onConnectionChange: (isConnected: boolean) => void;
  /** Called when the server rejects `token`. The client does not reconnect. */
  onUnauthorized: () => void;
}

export class SocketClient {
  private readonly options: SocketClientOptions;
  private socket: WebSocket | null = null;
  private isConnected = false;
  private failureCount = 0;
  private idleTimeoutMs = HANDSHAKE_TIMEOUT_MS;
  /** The idle timeout while there is a socket; otherwise the delay before the next attempt. */
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(options: SocketClientOptions) {
    this.options = options;
  }

  /** Opens a socket now, skipping any backoff delay. Does nothing if one is open or opening. */
  connect(): void {
    if (this.socket !== null) return;
    const { url, token } = this.options;
    const socket = new WebSocket(url);
    const firstFrame: ClientFrame = { type: 'authenticate', token };
    socket.onopen = () => socket.send(JSON.stringify(firstFrame));
    socket.onmessage = event => this.handleFrame(JSON.parse(event.data) as ServerFrame);
    socket.onclose = event => this.handleClose(event.code);
    this.socket = socket;
    this.idleTimeoutMs = HANDSHAKE_TIMEOUT_MS;
    this.restartIdleTimeout();
  }

  /** Closes the socket, and stops reconnecting until the next `connect` call. */
  disconnect(): void {
    clearTimeout(this.timeoutId);
    if (this.socket === null) return;
    // A dead connection never completes the closing handshake, so its close event is not awaited.
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.setIsConnected(false);
  }

  /** Drops `frame` unless the socket is authenticated. */
  sendFrame(frame: ClientFrame): void {
    if (this.isConnected) this.socket?.send(JSON.stringify(frame));
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.idleTimeoutMs = frame.heartbeatIntervalSeconds * 1000 * MAX_MISSED_HEARTBEAT_COUNT;
      this.setIsConnected(true);
    } else {
      // Not on `ready`: a server that closes each socket right after it must still get backoff.
      this.failureCount = 0;
    }
    this.restartIdleTimeout();
    if (frame.type !== 'heartbeat') this.options.onFrame(frame);
  }

  private handleClose(code?: number): void {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.options.onUnauthorized();
      return;
    }
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnections of all clients after a server restart.
    this.timeoutId = setTimeout(() => this.connect(), backoffMs * (0.5 + Math.random() / 2));
  }

  private restartIdleTimeout(): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => this.handleClose(), this.idleTimeoutMs);
  }

  private setIsConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.options.onConnectionChange(isConnected);
  }
}
