/** Stands in for the global WebSocket and records what the app sends. */
export class FakeSocket {
  static latest: FakeSocket;
  sent = [];
  onopen;
  onmessage;
  onclose;

  static install() {
    FakeSocket.latest = undefined;
    globalThis.WebSocket = FakeSocket;
  }

  constructor(readonly url: string) {
    FakeSocket.latest = this;
  }

  send(message) {
    this.sent.push(JSON.parse(message));
  }

  close() {
    this.onclose?.({ code: 1000 });
  }
}
