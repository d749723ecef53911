/** Replaces the global WebSocket. It stays connecting until a test plays the server's part. */
export class FakeWebSocket {
  static instances = [];

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  acceptConnection() {
    this.onopen?.();
    this.emitTopics([]);
  }

  emitTopics(topics) {
    this.onmessage?.({ data: JSON.stringify({ topics }) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}
