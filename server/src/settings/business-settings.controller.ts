import { Body, Controller, Delete, HttpCode, HttpStatus, Patch, Post } from '@nestjs/common';
import { BusinessDto, UpdateBusinessDto } from '../businesses/dto/business.dto.js';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { MembersService } from '../team/members.service.js';
import { BusinessSettingsService } from './business-settings.service.js';
import { PasswordConfirmationDto } from './dto/account-settings.dto.js';
import { TransferOwnershipDto } from './dto/transfer-ownership.dto.js';
import { PASSWORD_RATE_LIMIT } from './password-rate-limit.js';

/** Acts on the business that `X-Business-Id` selects. */
@Controller('api/v1/business')
export class BusinessSettingsController {
  constructor(
    private readonly businessSettingsService: BusinessSettingsService,
    private readonly membersService: MembersService,
  ) {}

  /** `currency` is fixed once a booking exists. A new `timeZone` changes no booking's UTC time. */
  @Patch()
  @RequirePermission('manageBusiness')
  updateBusiness(
    @CurrentMember() member: Member,
    @Body() body: UpdateBusinessDto,
  ): Promise<BusinessDto> {
    return this.businessSettingsService.updateBusiness(member.businessId, body);
  }

  /** The previous owner becomes a guide. */
  @Post('transfer')
  @RequirePermission('manageBusiness')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit(PASSWORD_RATE_LIMIT)
  transferOwnership(
    @CurrentMember() member: Member,
    @Body() body: TransferOwnershipDto,
  ): Promise<void> {
    return this.businessSettingsService.transferOwnership(member, body);
  }

  /** Ends the caller's membership. Refused for the owner. */
  @Post('leave')
  @HttpCode(HttpStatus.NO_CONTENT)
  leaveBusiness(@CurrentMember() member: Member): Promise<void> {
    return this.membersService.endMembership(member.businessId, member.userId);
  }

  /** Deletes the business with all of its records and media. */
  @Delete()
  @RequirePermission('manageBusiness')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit(PASSWORD_RATE_LIMIT)
  deleteBusiness(
    @CurrentMember() member: Member,
    @Body() body: PasswordConfirmationDto,
  ): Promise<void> {
    return this.businessSettingsService.deleteBusiness(member, body.password);
  }
}
