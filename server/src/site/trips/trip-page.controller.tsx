import { Get, Param } from '@nestjs/common';
import { SyncScheduler } from '../../calendar-sources/sync/sync-scheduler.js';
import { PageController, QueryFields, type TextFields } from '../http/page.decorators.js';
import { renderPage } from '../http/render-page.js';
import { parseMonth } from './local-dates.js';
import { PublicTripsService } from './public-trips.service.js';
import { TripPage } from './trip-page.js';

@PageController('guides/:slug/trips/:tripId')
export class TripPageController {
  constructor(
    private readonly publicTripsService: PublicTripsService,
    private readonly syncScheduler: SyncScheduler,
  ) {}

  @Get()
  async getTripPage(
    @Param('slug') slug: string,
    @Param('tripId') tripId: string,
    @QueryFields() { month, date }: TextFields,
  ): Promise<string> {
    const guideTrip = await this.publicTripsService.getGuideTrip(slug, tripId);
    // Stale calendars sync while the guest chooses, before the booking is checked against them.
    this.syncScheduler.refreshBusinessSources(guideTrip.guide.id);
    const slotMonth = await this.publicTripsService.getSlotMonth(
      guideTrip,
      parseMonth(date ?? month),
    );
    return renderPage(<TripPage {...guideTrip} slotMonth={slotMonth} requestedDate={date} />);
  }
}
