import { Injectable } from '@nestjs/common';
import { listPermissions } from '../common/access/permissions.js';
import { PublicUrls } from '../common/config/public-urls.js';
import { Database } from '../common/database/database.js';
import { ConflictError, NotFoundError } from '../common/errors/api-error.js';
import { BusinessesRepository, type BusinessRow } from './businesses.repository.js';
import { getCurrencyExponent, CURRENCIES } from './currencies.js';
import type { BusinessOptionsDto } from './dto/business-options.dto.js';
import type { BusinessDto, CreateBusinessDto, UpdateBusinessDto } from './dto/business.dto.js';
import type { MembershipDto } from './dto/membership.dto.js';
import { TimeZonesService } from './time-zones.service.js';

class SlugTakenError extends ConflictError {
  constructor(slug: string) {
    super('SLUG_TAKEN', `slug ${slug} is in use`);
  }
}

@Injectable()
export class BusinessesService {
  constructor(
    private readonly database: Database,
    private readonly businessesRepository: BusinessesRepository,
    private readonly publicUrls: PublicUrls,
    private readonly timeZonesService: TimeZonesService,
  ) {}

  async createBusiness(userId: string, fields: CreateBusinessDto): Promise<BusinessDto> {
    const timeZone = await this.timeZonesService.resolveTimeZone(fields.timeZone);
    return this.database.runInTransaction(async () => {
      const business = await this.businessesRepository.insertBusiness(
        { ...fields, timeZone },
        getCurrencyExponent(fields.currency),
      );
      if (!business) throw new SlugTakenError(fields.slug);
      await this.businessesRepository.insertOwnerMembership(business.id, userId);
      return this.toBusinessDto(business);
    });
  }

  async lockBusiness(businessId: string): Promise<BusinessRow> {
    const business = await this.businessesRepository.lockBusiness(businessId);
    if (!business) throw new NotFoundError('Business', businessId);
    return business;
  }

  /** `current` comes from `lockBusiness`, in the same transaction. */
  async updateBusiness(current: BusinessRow, changes: UpdateBusinessDto): Promise<BusinessDto> {
    const revised = { ...current, ...changes };
    revised.timeZone = await this.timeZonesService.resolveTimeZone(revised.timeZone);
    if (revised.currency !== current.currency) {
      if (current.isCurrencyFixed) {
        throw new ConflictError(
          'CURRENCY_FIXED',
          `currency is fixed at ${current.currency} because a booking exists`,
        );
      }
      revised.currencyExponent = getCurrencyExponent(revised.currency);
    }
    const business = await this.businessesRepository.updateBusiness(revised);
    if (!business) throw new SlugTakenError(revised.slug);
    return this.toBusinessDto(business);
  }

  deleteBusiness(businessId: string): Promise<void> {
    return this.businessesRepository.deleteBusiness(businessId);
  }

  async listMemberships(userId: string): Promise<MembershipDto[]> {
    const rows = await this.businessesRepository.listMemberBusinesses(userId);
    return rows.map(({ membershipId, role, canEditWebsite, ...business }) => ({
      id: membershipId,
      businessId: business.id,
      userId,
      role,
      canEditWebsite,
      status: 'active',
      permissions: listPermissions(role, canEditWebsite),
      business: this.toBusinessDto(business),
    }));
  }

  async getBusinessOptions(): Promise<BusinessOptionsDto> {
    return { timeZones: await this.timeZonesService.listTimeZones(), currencies: CURRENCIES };
  }

  private toBusinessDto(row: BusinessRow): BusinessDto {
    return { ...row, websiteUrl: this.publicUrls.buildWebsiteUrl(row.slug) };
  }
}
