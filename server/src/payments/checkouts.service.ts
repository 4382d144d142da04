import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AppOptions } from '../common/config/app-options.js';
import { BadRequestError } from '../common/errors/api-error.js';
import type { JobDefinition } from '../common/jobs/job-definition.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { JobRunner } from '../common/jobs/job-runner.js';
import type {
  Checkout,
  CheckoutRequest,
  NotificationRequest,
  PaymentNotification,
  PaymentProvider,
} from './payment-provider.js';

const EXPIRE_CHECKOUT_JOB: JobDefinition<{ providerRef: string }> = { name: 'expire_checkout' };

/** The only caller of the PaymentProvider, which an entry point may omit. */
@Injectable()
export class CheckoutsService implements OnModuleInit {
  constructor(
    private readonly options: AppOptions,
    private readonly jobQueue: JobQueue,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(EXPIRE_CHECKOUT_JOB, ({ providerRef }) =>
      this.getProvider().expireCheckout(providerRef),
    );
  }

  hasProvider(): boolean {
    return this.options.paymentProvider !== undefined;
  }

  createCheckout(request: CheckoutRequest): Promise<Checkout> {
    return this.getProvider().createCheckout(request);
  }

  /** The provider is called after the current transaction commits. */
  enqueueExpiry(providerRef: string): Promise<void> {
    return this.jobQueue.enqueueJob(EXPIRE_CHECKOUT_JOB, { providerRef });
  }

  async verifyNotification(request: NotificationRequest): Promise<PaymentNotification | undefined> {
    const provider = this.getProvider();
    try {
      return await provider.verifyNotification(request);
    } catch {
      throw new BadRequestError('INVALID_NOTIFICATION', 'The notification failed verification');
    }
  }

  private getProvider(): PaymentProvider {
    if (!this.options.paymentProvider) {
      throw new BadRequestError('NO_PAYMENT_PROVIDER', 'The server has no paymentProvider');
    }
    return this.options.paymentProvider;
  }
}
