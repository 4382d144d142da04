import { Body, Controller, Get, Patch } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { SitePageDto, UpdateSitePageDto } from './dto/site-page.dto.js';
import { WebsiteService } from './website.service.js';

@Controller('api/v1/site-page')
export class WebsiteController {
  constructor(private readonly websiteService: WebsiteService) {}

  @Get()
  @RequirePermission('editWebsite')
  getSitePage(@CurrentMember() member: Member): Promise<SitePageDto> {
    return this.websiteService.getSitePage(member.businessId);
  }

  /** The changes are live at once. */
  @Patch()
  @RequirePermission('editWebsite')
  updateSitePage(
    @CurrentMember() member: Member,
    @Body() body: UpdateSitePageDto,
  ): Promise<SitePageDto> {
    return this.websiteService.updateSitePage(member, body);
  }
}
