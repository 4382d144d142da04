import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentSession, SessionOnly } from '../common/access/access.decorators.js';
import type { Session } from '../common/access/member.js';
import { BusinessesService } from './businesses.service.js';
import { BusinessOptionsDto } from './dto/business-options.dto.js';
import { BusinessDto, CreateBusinessDto } from './dto/business.dto.js';

@Controller('api/v1')
export class BusinessesController {
  constructor(private readonly businessesService: BusinessesService) {}

  /** Creates a business with the signed-in user as its owner. */
  @Post('businesses')
  @SessionOnly()
  createBusiness(
    @CurrentSession() session: Session,
    @Body() body: CreateBusinessDto,
  ): Promise<BusinessDto> {
    return this.businessesService.createBusiness(session.userId, body);
  }

  /** Lists the time zones and currencies that a business can use. */
  @Get('business-options')
  @SessionOnly()
  getBusinessOptions(): Promise<BusinessOptionsDto> {
    return this.businessesService.getBusinessOptions();
  }
}
