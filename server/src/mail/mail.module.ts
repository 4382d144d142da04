import { Module } from '@nestjs/common';
import { MailJobs } from './mail.jobs.js';
import { MailService } from './mail.service.js';

@Module({ providers: [MailService, MailJobs], exports: [MailService] })
export class MailModule {}
