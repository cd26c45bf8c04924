import { once } from 'node:events';
import { connect } from 'node:net';
import { userInfo } from 'node:os';
import which from 'which';

export const redisUrl = process.env.REDIS_URL ?? 'redis://localhost:6379';
export const databaseUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/tercet_dev?sslmode=disable`;

async function requireService(name: string, url: string, defaultPort: number): Promise<void> {
  const { hostname, port, searchParams } = new URL(url);
  const host = searchParams.get('host') ?? hostname;
  const portNumber = Number(port || defaultPort);
  const isSocketDirectory = host.startsWith('/');
  const socket = isSocketDirectory
    ? connect(`${host}/.s.PGSQL.${portNumber}`)
    : connect(portNumber, host);
  try {
    await once(socket, 'connect');
  } catch {
    throw new Error(`${name} is not accepting connections at ${host}:${portNumber}. Start it.`);
  } finally {
    socket.destroy();
  }
}

/** Throws an error whose one-line message names the first missing prerequisite of the server. */
export async function checkServerPrerequisites(): Promise<void> {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later.');
  }
  await requireService('PostgreSQL (DATABASE_URL)', databaseUrl, 5432);
  await requireService('Redis (REDIS_URL)', redisUrl, 6379);
}
