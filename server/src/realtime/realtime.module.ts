import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { RealtimeListeners } from './realtime.listeners.js';
import { RealtimeRepository } from './realtime.repository.js';
import { SocketAuthenticator } from './socket-authenticator.js';
import { SocketServer } from './socket-server.js';

@Module({
  imports: [AuthModule, BookingsModule],
  providers: [RealtimeListeners, RealtimeRepository, SocketAuthenticator, SocketServer],
  exports: [SocketServer],
})
export class RealtimeModule {}
