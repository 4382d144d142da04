import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { MailModule } from '../mail/mail.module.js';
import { BookingEmailsJobs } from './booking-emails.jobs.js';
import { BookingEmailsRepository } from './booking-emails.repository.js';
import { BookingEmailsService } from './booking-emails.service.js';
import { GuestMailer } from './guest-mailer.js';

@Module({
  imports: [BookingsModule, MailModule],
  providers: [BookingEmailsJobs, BookingEmailsRepository, BookingEmailsService, GuestMailer],
  exports: [GuestMailer],
})
export class BookingEmailsModule {}
