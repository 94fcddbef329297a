import { AppState } from 'react-native';

import { buildApiUrl, getAccessToken } from './client';
import { invalidateMatchingQueries, invalidateTopics } from './query-client';

const CLOSE_ACCESS_CHANGED = 4001;
const HEARTBEAT_TIMEOUT_MS = 60_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const INVALIDATION_DELAY_MS = 300;

type LiveEvent = { topic: string; data?: unknown };
type Timer = ReturnType<typeof setTimeout>;

const listeners = new Set<(event: LiveEvent) => void>();
const changedTopics = new Set<string>();

/** Calls `listener` with the data of each event of `topic`. Returns the function that unsubscribes. */
export function subscribeToTopic<Data>(topic: string, listener: (data: Data) => void): () => void {
  const filter = (event: LiveEvent): void => {
    if (event.topic === topic) listener(event.data as Data);
  };
  listeners.add(filter);
  return () => listeners.delete(filter);
}

/** Keeps one WebSocket open until the returned function is called. */
export function connectLive(): () => void {
  let socket: WebSocket | undefined;
  let timer: Timer | undefined;
  let failureCount = 0;
  let isStopped = false;

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    if (!socket) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  }

  function reconnectAfter(delayMs: number): void {
    closeSocket();
    if (!isStopped) startTimer(() => void openSocket().catch(scheduleReconnect), delayMs);
  }

  function scheduleReconnect(): void {
    const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, 500 * 2 ** failureCount++);
    // The jitter spreads the reconnections after a server restart.
    reconnectAfter(delayMs * (0.5 + Math.random()));
  }

  async function openSocket(): Promise<void> {
    const token = await getAccessToken();
    if (isStopped) return;
    // Another attempt may have connected while this one waited for the token.
    closeSocket();
    socket = new WebSocket(buildApiUrl('/live').replace(/^http/, 'ws'));
    startTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      const event: LiveEvent = JSON.parse(message.data);
      // Events are not replayed, and one can fall between any earlier response and this connection.
      if (event.topic === 'ready') void invalidateMatchingQueries(() => true);
      failureCount = 0;
      startTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      dispatchEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_ACCESS_CHANGED) void invalidateTopics(['profile']);
      scheduleReconnect();
    };
  }

  // iOS drops a suspended app's socket without a close event, and Android pauses the reconnection timer.
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active' || !wasInBackground) return;
    wasInBackground = false;
    failureCount = 0;
    reconnectAfter(0);
  });

  openSocket().catch(scheduleReconnect);
  return () => {
    isStopped = true;
    subscription.remove();
    clearTimeout(timer);
    closeSocket();
  };
}

function dispatchEvent(event: LiveEvent): void {
  for (const listener of listeners) listener(event);
  if (event.topic === 'ready' || event.topic === 'heartbeat' || event.data !== undefined) return;
  // A burst of events causes one refetch per topic.
  if (changedTopics.size === 0) setTimeout(flushChangedTopics, INVALIDATION_DELAY_MS);
  changedTopics.add(event.topic);
}

function flushChangedTopics(): void {
  void invalidateTopics([...changedTopics]);
  changedTopics.clear();
}
