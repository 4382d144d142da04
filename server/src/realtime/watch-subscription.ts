import type pg from 'pg';

/**
 * Watches the connection on which the socket.io adapter runs LISTEN. The adapter replaces that
 * connection when it drops, but neither releases the old one nor reports that it listens again.
 */
export function watchSubscription(pool: pg.Pool, onSubscribe: () => void): void {
  pool.on('connect', (client) => {
    const isSubscriber = (): boolean => !pool.ending && client.listenerCount('notification') > 0;
    client.on('drain', () => {
      if (isSubscriber()) onSubscribe();
    });
    client.once('error', () => {
      if (isSubscriber()) client.release(true);
    });
  });
}
