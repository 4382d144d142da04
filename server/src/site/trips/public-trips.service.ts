import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { SlotsService } from '../../availability/slots.service.js';
import { NotFoundError } from '../../common/errors/api-error.js';
import type { Guide } from '../guides/guide.js';
import { GuidesService } from '../guides/guides.service.js';
import {
  clampValue,
  getDatePart,
  getMonthPart,
  getMonthRange,
  pickNearestTimes,
  shiftDate,
} from './local-dates.js';
import type { PublicTrip } from './public-trip.js';
import { PublicTripsRepository } from './public-trips.repository.js';

const NEAREST_TIME_COUNT = 6;
const NEAREST_TIME_RADIUS_DAYS = 45;

export interface GuideTrip {
  guide: Guide;
  trip: PublicTrip;
}

export interface SlotMonth {
  /** `2027-03` */
  month: string;
  localStarts: string[];
  /** For a month without slots: the trip's first open date, if it has one. */
  firstOpenDate?: string;
}

@Injectable()
export class PublicTripsService {
  constructor(
    private readonly guidesService: GuidesService,
    private readonly publicTripsRepository: PublicTripsRepository,
    private readonly slotsService: SlotsService,
  ) {}

  /** An inactive trip, another guide's trip or a malformed `tripId` is a 404. */
  async getGuideTrip(slug: string, tripId: string): Promise<GuideTrip> {
    const row =
      isUUID(tripId, 'loose') && (await this.publicTripsRepository.findGuideTrip(slug, tripId));
    if (!row) throw new NotFoundError('Trip', tripId);
    return { guide: this.guidesService.toGuide(row.guide), trip: row.trip };
  }

  /** Loads the bookable month nearest to `requestedMonth`, or else the first one with a slot. */
  async getSlotMonth({ guide, trip }: GuideTrip, requestedMonth?: string): Promise<SlotMonth> {
    const currentMonth = getMonthPart(guide.today);
    const month = clampValue(
      requestedMonth ?? currentMonth,
      currentMonth,
      getMonthPart(guide.lastBookableDate),
    );
    const slots = await this.slotsService.listSlots(trip.id, getMonthRange(month));
    if (slots.length > 0) return { month, localStarts: slots.map((slot) => slot.localStart) };

    const nextOpenDates = await this.slotsService.listNextOpenDates(guide.id);
    const firstOpenDate =
      nextOpenDates.find(({ tripId }) => tripId === trip.id)?.nextOpenDate ?? undefined;
    return firstOpenDate && !requestedMonth
      ? this.getSlotMonth({ guide, trip }, getMonthPart(firstOpenDate))
      : { month, localStarts: [], firstOpenDate };
  }

  /** Returns undefined while `localStart` is open, and otherwise the open times nearest to it. */
  async findAlternativeTimes(
    { guide, trip }: GuideTrip,
    localStart: string | undefined,
  ): Promise<string[] | undefined> {
    if (localStart && (await this.slotsService.findOpenSlot(trip.id, localStart))) return undefined;
    const target = localStart ?? guide.today;
    const centerDate = clampValue(getDatePart(target), guide.today, guide.lastBookableDate);
    const slots = await this.slotsService.listSlots(trip.id, {
      startDate: shiftDate(centerDate, -NEAREST_TIME_RADIUS_DAYS),
      endDate: shiftDate(centerDate, NEAREST_TIME_RADIUS_DAYS),
    });
    const localStarts = slots.map((slot) => slot.localStart);
    return pickNearestTimes(localStarts, target, NEAREST_TIME_COUNT);
  }
}
