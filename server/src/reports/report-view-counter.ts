import { Injectable, Logger } from '@nestjs/common';
import { ReportCountsRepository } from './report-counts.repository.js';

/**
 * Views that arrive during a write are stored together by the next one. With a write per view, the
 * readers of one popular report would hold every pooled connection, waiting for its row lock.
 */
@Injectable()
export class ReportViewCounter {
  private readonly logger = new Logger(ReportViewCounter.name);
  private pendingViews = new Map<string, number>();
  private lastWrite = Promise.resolve();

  constructor(private readonly reportCountsRepository: ReportCountsRepository) {}

  /** Resolves once the view is stored. It never rejects: a lost count must not fail the page. */
  recordView(reportId: string): Promise<void> {
    if (this.pendingViews.size === 0) {
      this.lastWrite = this.lastWrite
        .then(() => this.writePendingViews())
        .catch((error: unknown) => this.logger.warn(`Storing views failed: ${String(error)}`));
    }
    this.pendingViews.set(reportId, (this.pendingViews.get(reportId) ?? 0) + 1);
    return this.lastWrite;
  }

  private async writePendingViews(): Promise<void> {
    const batch = this.pendingViews;
    this.pendingViews = new Map();
    for (const [reportId, views] of batch) {
      await this.reportCountsRepository.addCounts(reportId, { views, shares: 0 });
    }
  }
}
