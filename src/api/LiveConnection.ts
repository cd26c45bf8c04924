import { getRetryDelayMs } from '../utils/getRetryDelayMs';
import { parseJson } from '../utils/parseJson';
import { API_BASE_PATH } from './apiClient';
import type { LiveClientMessage, LiveMessage } from './schema.gen';

const SESSION_ENDED_CLOSE_CODE = 4401;
const RESPONSE_TIMEOUT_MS = 10_000;

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

interface LiveConnectionConfig {
  apiUrl: string;
  token: string;
  createSocket(url: string): LiveSocket;
  onMessage(message: LiveMessage): void;
  onSessionEnd(): void;
}

/** The account's WebSocket. It authenticates with its first frame, and reconnects with backoff. */
export class LiveConnection {
  private socket?: LiveSocket;
  private isReady = false;
  private failureCount = 0;
  /** Either the deadline for the server's next frame, or the delay before reconnecting. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly config: LiveConnectionConfig) {}

  /** Connects at once, or pings an open socket, since a phone's sockets die without a close. */
  verify(): void {
    if (!this.socket) {
      this.connect();
    } else if (this.isReady) {
      this.send({ type: 'ping' });
      this.expectResponse();
    }
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = undefined;
    this.isReady = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  private connect(): void {
    const { apiUrl, token, createSocket, onMessage, onSessionEnd } = this.config;
    const socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}${API_BASE_PATH}/live`);
    this.socket = socket;
    this.expectResponse();
    socket.onopen = () => this.send({ type: 'authenticate', token });
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      clearTimeout(this.timer);
      this.isReady = true;
      this.failureCount = 0;
      const message = parseJson<LiveMessage>(data);
      if (message) onMessage(message);
    };
    socket.onclose = ({ code }) => {
      if (code !== SESSION_ENDED_CLOSE_CODE) return this.scheduleReconnect();
      this.disconnect();
      onSessionEnd();
    };
  }

  private send(message: LiveClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private expectResponse(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.timer = setTimeout(() => this.connect(), getRetryDelayMs(++this.failureCount));
  }
}
