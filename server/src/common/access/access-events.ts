import { Injectable } from '@nestjs/common';
import { EventChannel } from '../events/event-channel.js';

@Injectable()
export class AccessEvents {
  /** A session or membership of the user ended or changed, so their sockets must authenticate again. */
  readonly changes = new EventChannel<{ userId: string }>();
}
