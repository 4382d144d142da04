import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { Socket } from 'socket.io';
import { SessionsService } from '../auth/sessions.service.js';
import { RealtimeRepository } from './realtime.repository.js';
import { listRooms } from './rooms.js';

@Injectable()
export class SocketAuthenticator {
  constructor(
    private readonly realtimeRepository: RealtimeRepository,
    private readonly sessionsService: SessionsService,
  ) {}

  /** Rejects unless the handshake's `auth.token` is a live session. */
  async joinRooms(socket: Socket): Promise<void> {
    await socket.join(await this.loadRooms(socket));
  }

  /**
   * An access change closes connected sockets only, so it misses one that is in its handshake.
   * Checking again after connecting covers that interval.
   */
  async disconnectIfStale(socket: Socket): Promise<void> {
    const rooms = await this.loadRooms(socket).catch(() => []);
    if (!isDeepStrictEqual(socket.rooms, new Set([socket.id, ...rooms]))) socket.disconnect(true);
  }

  private async loadRooms(socket: Socket): Promise<string[]> {
    const token: unknown = socket.handshake.auth.token;
    const { session } = await this.sessionsService.authenticateToken(
      typeof token === 'string' ? token : '',
    );
    const memberships = await this.realtimeRepository.listMemberships(session.userId);
    return listRooms({ userId: session.userId, memberships });
  }
}
