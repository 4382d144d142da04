import { Injectable } from '@nestjs/common';
import { BusinessesService } from '../businesses/businesses.service.js';
import type { BusinessDto, UpdateBusinessDto } from '../businesses/dto/business.dto.js';
import { AccessEvents } from '../common/access/access-events.js';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { MediaStorage } from '../photos/media-storage.js';
import { MembersService } from '../team/members.service.js';
import { TripsService } from '../trips/trips.service.js';
import { UsersService } from '../users/users.service.js';
import type { TransferOwnershipDto } from './dto/transfer-ownership.dto.js';

@Injectable()
export class BusinessSettingsService {
  constructor(
    private readonly accessEvents: AccessEvents,
    private readonly businessesService: BusinessesService,
    private readonly database: Database,
    private readonly mediaStorage: MediaStorage,
    private readonly membersService: MembersService,
    private readonly tripsService: TripsService,
    private readonly usersService: UsersService,
  ) {}

  updateBusiness(businessId: string, changes: UpdateBusinessDto): Promise<BusinessDto> {
    return this.database.runInTransaction(async () => {
      const current = await this.businessesService.lockBusiness(businessId);
      const updated = await this.businessesService.updateBusiness(current, changes);
      const exponentChange = updated.currencyExponent - current.currencyExponent;
      if (exponentChange !== 0) await this.rescaleTripPrices(businessId, 10 ** exponentChange);
      return updated;
    });
  }

  async transferOwnership(
    owner: Member,
    { membershipId, password }: TransferOwnershipDto,
  ): Promise<void> {
    await this.usersService.assertPassword(owner.userId, password);
    await this.membersService.transferOwnership(owner, membershipId);
  }

  async deleteBusiness(owner: Member, password: string): Promise<void> {
    await this.usersService.assertPassword(owner.userId, password);
    await this.database.runInTransaction(async () => {
      // The lock blocks new members and photos, which the steps below would miss.
      await this.businessesService.lockBusiness(owner.businessId);
      const members = await this.membersService.listMembers(owner);
      await this.mediaStorage.removeBusinessMedia(owner.businessId);
      await this.businessesService.deleteBusiness(owner.businessId);
      for (const { userId } of members) await this.accessEvents.changes.publishEvent({ userId });
    });
  }

  /** Keeps prices the same in major units: 400 USD becomes 400 JPY, not 40,000. */
  private async rescaleTripPrices(businessId: string, factor: number): Promise<void> {
    for (const trip of await this.tripsService.listTrips(businessId)) {
      await this.tripsService.updateTrip(businessId, trip.id, {
        basePrice: Math.round(trip.basePrice * factor),
        extraGuestPrice: Math.round(trip.extraGuestPrice * factor),
      });
    }
  }
}
