import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../common/jobs/job-runner.js';
import { SEND_EMAIL_JOB } from './email.js';
import { MailService } from './mail.service.js';

@Injectable()
export class MailJobs implements OnModuleInit {
  constructor(
    private readonly jobRunner: JobRunner,
    private readonly mailService: MailService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(SEND_EMAIL_JOB, (email) => this.mailService.sendEmail(email));
  }
}
