import { getBackoffDelayMs } from '../utils/backoff';
import type { SocketFrames } from './generated';

const SUBPROTOCOL = 'pacefolk.v1';
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
// A server without its database accepts and then closes, which must not reset the backoff.
const STABLE_CONNECTION_MS = 5000;

/** One open connection. Each reconnection produces a new object. */
export interface ChatConnection {
  /** Whether the previous connection dropped or could not be opened. */
  isAfterFailure: boolean;
  send(event: SocketFrames['client']): void;
  reconnect(): void;
}

interface ChatSocketOptions {
  apiUrl: string;
  token: string;
  onConnectionChange(connection: ChatConnection | null): void;
  onEvent(event: SocketFrames['server']): void;
  onUnauthenticated(): void;
}

/** Keeps one WebSocket open from connect() to disconnect(), reconnecting with backoff. */
export class ChatSocket {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: ChatSocketOptions) {}

  /** Replaces the current connection, if there is one. */
  connect(): void {
    this.disconnect();
    const { apiUrl, token, onConnectionChange, onEvent, onUnauthenticated } =
      this.options;
    // A subprotocol keeps the token out of the URL, and so out of logs.
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`, [
      SUBPROTOCOL,
      token,
    ]);
    this.socket = socket;
    this.timer = setTimeout(() => this.scheduleConnect(), CONNECT_TIMEOUT_MS);

    socket.onopen = () => {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => {
        this.failureCount = 0;
      }, STABLE_CONNECTION_MS);
      onConnectionChange({
        isAfterFailure: this.failureCount > 0,
        send: event => {
          // A socket starts closing before onclose replaces this connection.
          if (socket.readyState === WebSocket.OPEN) {
            socket.send(JSON.stringify(event));
          }
        },
        reconnect: () => this.scheduleConnect(),
      });
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        this.disconnect();
        onUnauthenticated();
      } else {
        this.scheduleConnect();
      }
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
      this.options.onConnectionChange(null);
    }
  }

  private scheduleConnect(): void {
    this.disconnect();
    this.timer = setTimeout(
      () => this.connect(),
      getBackoffDelayMs(this.failureCount),
    );
    this.failureCount += 1;
  }
}
