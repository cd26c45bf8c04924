import { LiveConnection } from './LiveConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startConnection() {
  const createSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  const onSessionEnd = jest.fn();
  const config = { apiUrl: 'https://tercet.test', token: 'secret', onMessage: jest.fn() };
  const connection = new LiveConnection({ ...config, createSocket, onSessionEnd });
  connection.verify();
  const socket = createSocket.mock.results[0].value;
  socket.onopen();
  socket.onmessage({ data: '{"type":"ready"}' });
  return { connection, socket, createSocket, onSessionEnd };
}

test('the token travels in the first frame and not in the URL', () => {
  const { socket, createSocket } = startConnection();

  expect(createSocket).toHaveBeenCalledWith('wss://tercet.test/api/v1/live');
  expect(socket.send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

test('a closed socket reconnects', () => {
  const { socket, createSocket } = startConnection();

  socket.onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(createSocket).toHaveBeenCalledTimes(2);
});

test('a socket that does not answer a ping is replaced', () => {
  const { connection, createSocket } = startConnection();

  connection.verify();
  jest.advanceTimersByTime(11_000);

  expect(createSocket).toHaveBeenCalledTimes(2);
});

test('close code 4401 ends the session without reconnecting', () => {
  const { socket, createSocket, onSessionEnd } = startConnection();

  socket.onclose({ code: 4401 });
  jest.advanceTimersByTime(120_000);

  expect(onSessionEnd).toHaveBeenCalled();
  expect(createSocket).toHaveBeenCalledTimes(1);
});
