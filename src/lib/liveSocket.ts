/** The WebSocket over which the server names the topics that changed. */
import { ALL_TOPICS, type Topic } from './queryCache';

const CLOSE_UNAUTHORIZED = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 s. A mobile network can drop a connection without notice.
const IDLE_TIMEOUT_MS = 60_000;

interface LiveSocketOptions {
  apiUrl: string;
  /** Called for each connection, so that a renewed token needs no reconnection. */
  getToken: () => string | undefined;
  /** Receives every topic on each connection, because the server replays nothing. */
  onChange: (topics: readonly Topic[]) => void;
  onDisconnect: (isUnauthorized: boolean) => void;
}

/** Reconnects with backoff until the returned function is called. */
export function connectLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(closeCode?: number): void {
    closeSocket();
    // The jitter spreads the reconnections that follow a server restart.
    restartTimer(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    options.onDisconnect(closeCode === CLOSE_UNAUTHORIZED);
  }

  function openSocket(): void {
    let isFirstMessage = true;
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/live`);
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    // In the URL, the token would reach the server's access log.
    socket.onopen = () => socket.send(JSON.stringify({ token: options.getToken() }));
    socket.onclose = ({ code }) => scheduleReconnect(code);
    socket.onmessage = ({ data }) => {
      restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      const { topics } = JSON.parse(data as string) as { topics: Topic[] };
      options.onChange(isFirstMessage ? ALL_TOPICS : topics);
      isFirstMessage = false;
    };
  }

  openSocket();
  return closeSocket;
}
