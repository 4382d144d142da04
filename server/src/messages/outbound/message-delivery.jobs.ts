import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AppConfig } from '../../common/config/app-config.js';
import type { JobAttempt } from '../../common/jobs/job-definition.js';
import { JobRunner } from '../../common/jobs/job-runner.js';
import { MailService } from '../../mail/mail.service.js';
import type { DeliveryStatus } from '../dto/message.dto.js';
import { MessageEvents } from '../message-events.js';
import { MessagesRepository } from '../messages.repository.js';
import { buildMessageEmail } from './build-message-email.js';
import { DELIVER_MESSAGE_JOB } from './deliver-message-job.js';
import {
  type OutboundMessage,
  OutboundMessagesRepository,
} from './outbound-messages.repository.js';

const MAX_ATTEMPTS = 3;

function isPermanentSmtpError(error: unknown): boolean {
  return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;
}

@Injectable()
export class MessageDeliveryJobs implements OnModuleInit {
  constructor(
    private readonly config: AppConfig,
    private readonly jobRunner: JobRunner,
    private readonly mailService: MailService,
    private readonly messageEvents: MessageEvents,
    private readonly messagesRepository: MessagesRepository,
    private readonly outboundRepository: OutboundMessagesRepository,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(DELIVER_MESSAGE_JOB, ({ messageId }, attempt) =>
      this.deliverMessage(messageId, attempt),
    );
  }

  private async deliverMessage(messageId: string, attempt: JobAttempt): Promise<void> {
    const message = await this.outboundRepository.findQueuedMessage(messageId);
    if (!message) return;
    const status = await this.sendEmail(message, attempt);
    await this.messagesRepository.updateDeliveryStatus(message, 'queued', status);
    this.messageEvents.emitEvent('message:changed', message);
  }

  /** Returns the final status, or rejects when the job should be retried. */
  private async sendEmail(message: OutboundMessage, attempt: JobAttempt): Promise<DeliveryStatus> {
    const { guestEmail } = message;
    if (!guestEmail) return 'failed';
    const earlierEmails = await this.outboundRepository.listEarlierEmails(message);
    try {
      await this.mailService.sendEmail(
        buildMessageEmail({ ...message, guestEmail }, earlierEmails, this.config.inboundMailDomain),
      );
      return 'sent';
    } catch (error) {
      if (isPermanentSmtpError(error) || attempt.attemptNumber >= MAX_ATTEMPTS) return 'failed';
      throw error;
    }
  }
}
