import { FakeWebSocket } from '@test/FakeWebSocket';

import { connectLiveSocket } from './liveSocket';
import { ALL_TOPICS } from './queryCache';

function connectSocket() {
  const callbacks = { onChange: jest.fn(), onDisconnect: jest.fn() };
  const options = { apiUrl: 'https://api.example.com', getToken: () => 'token-1', ...callbacks };
  const disconnect = connectLiveSocket(options);
  const socket = FakeWebSocket.getLatest();
  socket.acceptConnection();
  return { ...callbacks, disconnect, socket };
}

it('sends the token in the first message and not in the URL', () => {
  const { socket } = connectSocket();

  expect(socket.url).toBe('wss://api.example.com/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

it('reports the topics of a message', () => {
  const { socket, onChange } = connectSocket();

  socket.emitTopics(['tickets']);

  expect(onChange).toHaveBeenLastCalledWith(['tickets']);
});

it('reports every topic after a reconnection', () => {
  const { socket, onChange } = connectSocket();
  socket.emitClose();
  jest.advanceTimersByTime(1_000);

  FakeWebSocket.getLatest().acceptConnection();

  expect(onChange.mock.calls).toEqual([[ALL_TOPICS], [ALL_TOPICS]]);
});

it('doubles the reconnection delay up to 30 seconds', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  connectSocket();

  const delays = Array.from({ length: 7 }, () => {
    const closeTime = Date.now();
    FakeWebSocket.getLatest().emitClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTime;
  });

  random.mockRestore();
  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('reconnects after a minute without a heartbeat', () => {
  connectSocket();

  jest.advanceTimersByTime(61_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('reports close code 4401 as unauthorized', () => {
  const { socket, onDisconnect } = connectSocket();

  socket.emitClose(4401);

  expect(onDisconnect).toHaveBeenCalledWith(true);
});

it('does not reconnect after it is disconnected', () => {
  const { socket, disconnect } = connectSocket();
  socket.emitClose();

  disconnect();
  jest.advanceTimersByTime(120_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
