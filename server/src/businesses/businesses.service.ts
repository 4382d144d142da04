import { Injectable } from '@nestjs/common';
import { listPermissions } from '../common/access/permissions.js';
import { PublicUrls } from '../common/config/public-urls.js';
import { Database } from '../common/database/database.js';
import { ConflictError } from '../common/errors/api-error.js';
import { BusinessesRepository, type BusinessRow } from './businesses.repository.js';
import { getCurrencyExponent, listCurrencies } from './currencies.js';
import type { BusinessOptionsDto } from './dto/business-options.dto.js';
import type { BusinessDto, CreateBusinessDto } from './dto/business.dto.js';
import type { MembershipDto } from './dto/membership.dto.js';
import { TimeZonesService } from './time-zones.service.js';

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
      if (!business) throw new ConflictError('SLUG_TAKEN', `slug ${fields.slug} is in use`);
      await this.businessesRepository.insertOwnerMembership(business.id, userId);
      return this.toBusinessDto(business);
    });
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
    return { timeZones: await this.timeZonesService.listTimeZones(), currencies: listCurrencies() };
  }

  private toBusinessDto(row: BusinessRow): BusinessDto {
    return { ...row, websiteUrl: this.publicUrls.buildWebsiteUrl(row.slug) };
  }
}
