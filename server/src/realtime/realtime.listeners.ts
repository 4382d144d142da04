import { Injectable, type OnModuleInit } from '@nestjs/common';
import { listAssigneeIds } from '../bookings/booking-record.js';
import { type BookingChange, BookingWriter } from '../bookings/booking-writer.js';
import { AccessEvents } from '../common/access/access-events.js';
import { Database } from '../common/database/database.js';
import { SocketServer } from './socket-server.js';

@Injectable()
export class RealtimeListeners implements OnModuleInit {
  constructor(
    private readonly accessEvents: AccessEvents,
    private readonly bookingWriter: BookingWriter,
    private readonly database: Database,
    private readonly socketServer: SocketServer,
  ) {}

  onModuleInit(): void {
    this.bookingWriter.changes.addListener((change) => {
      this.database.runAfterCommit(() => this.emitBookingChange(change));
    });
    this.accessEvents.changes.addListener(({ userId }) => {
      this.database.runAfterCommit(() => this.socketServer.disconnectUser(userId));
    });
  }

  private emitBookingChange({ booking, previous }: BookingChange): void {
    // Previous assignees are included, so that the booking leaves their screens.
    const assigneeIds = [booking, previous ?? booking].flatMap(listAssigneeIds);
    const { id: bookingId, businessId, guestId } = booking;
    this.socketServer.emitEvent('booking:changed', { businessId, bookingId, guestId }, assigneeIds);
  }
}
