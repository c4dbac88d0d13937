import { act, waitFor } from '@testing-library/react-native';

/** Stands in for the global WebSocket. It stays connecting until a test opens it. */
export class FakeSocket {
  static OPEN = 1;
  static CLOSING = 2;
  static instances = [];
  readyState = 0;
  sentEvents = [];
  isClosed = false;

  constructor(url, protocols) {
    this.url = url;
    this.protocols = protocols;
    FakeSocket.instances.push(this);
  }

  send(frame) {
    this.sentEvents.push(JSON.parse(frame));
  }

  close() {
    this.isClosed = true;
  }

  async emitEvent(event) {
    await act(async () => this.onmessage({ data: JSON.stringify(event) }));
  }

  async emitClose(code) {
    this.isClosed = true;
    await act(async () => this.onclose({ code }));
  }
}

export function installFakeSocket() {
  FakeSocket.instances = [];
  globalThis.WebSocket = FakeSocket;
}

/** Waits for the app's next connection attempt and accepts it. */
export async function acceptSocket() {
  await waitFor(() =>
    expect(FakeSocket.instances.at(-1)?.isClosed).toBe(false),
  );
  const socket = FakeSocket.instances.at(-1);
  socket.readyState = FakeSocket.OPEN;
  await act(async () => socket.onopen());
  return socket;
}
