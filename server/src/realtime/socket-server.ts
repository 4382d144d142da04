import type { Server as HttpServer } from 'node:http';
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';
import { AppConfig } from '../common/config/app-config.js';
import { createPool } from '../common/database/create-pool.js';
import { toApiError } from '../common/errors/to-api-error.js';
import { getAssigneeRoom, getBusinessRoom, getUserRoom } from './rooms.js';
import { SocketAuthenticator } from './socket-authenticator.js';
import { watchSubscription } from './watch-subscription.js';

// One connection listens and one publishes, which keeps events in order.
const POOL_SIZE = 2;

type SocketEventName = 'booking:changed' | 'message:new' | 'message:changed';

/** Events carry ids only. Clients read the record through the API, which checks access. */
interface SocketEvent {
  businessId: string;
  bookingId: string | null;
  guestId: string;
  messageId?: string;
}

/** The socket.io server. PostgreSQL relays its events to the other server processes. */
@Injectable()
export class SocketServer implements OnModuleInit, BeforeApplicationShutdown {
  private readonly logger = new Logger(SocketServer.name);
  // Clients send nothing but their handshake.
  private readonly io = new Server({ serveClient: false, maxHttpBufferSize: 10_000 });
  private readonly pool: pg.Pool;

  constructor(
    config: AppConfig,
    private readonly authenticator: SocketAuthenticator,
    private readonly httpAdapterHost: HttpAdapterHost,
  ) {
    this.pool = createPool(config.databaseUrl, POOL_SIZE, this.logger);
  }

  /** Emits to the members who see every booking, and to `assigneeIds`. Call it after commit. */
  emitEvent(name: SocketEventName, event: SocketEvent, assigneeIds: string[]): void {
    const assigneeRooms = assigneeIds.map((userId) => getAssigneeRoom(event.businessId, userId));
    this.io.to([getBusinessRoom(event.businessId), ...assigneeRooms]).emit(name, event);
  }

  disconnectUser(userId: string): void {
    this.io.in(getUserRoom(userId)).disconnectSockets(true);
  }

  async onModuleInit(): Promise<void> {
    await this.connectAdapter();
    this.io.use((socket, next) => {
      this.authenticator.joinRooms(socket).then(
        () => next(),
        (error: unknown) => next(new Error(toApiError(error).code)),
      );
    });
    this.io.on('connection', (socket) => this.authenticator.disconnectIfStale(socket));
    this.io.attach(this.httpAdapterHost.httpAdapter.getHttpServer() as HttpServer);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.io.close();
    await this.pool.end();
  }

  private connectAdapter(): Promise<void> {
    return new Promise((resolve) => {
      watchSubscription(this.pool, () => {
        // Events and revocations were missed while unsubscribed. Reconnecting recovers both.
        this.io.local.disconnectSockets(true);
        resolve();
      });
      const errorHandler = (error: Error): void => this.logger.warn(error.message);
      this.io.adapter(createAdapter(this.pool, { errorHandler }));
    });
  }
}
