import { Body, Controller, Get, Param, ParseUUIDPipe, Patch, Query } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { GuestDto, GuestPageDto, UpdateGuestDto } from './dto/guest.dto.js';
import { GuestsService } from './guests.service.js';

@Controller('api/v1/guests')
export class GuestsController {
  constructor(private readonly guestsService: GuestsService) {}

  /** Lists guests by name. `search` matches a name, email or phone number. */
  @Get()
  listGuests(
    @CurrentMember() member: Member,
    @Query() query: SearchPageQueryDto,
  ): Promise<GuestPageDto> {
    return this.guestsService.listGuests(member, query);
  }

  @Get(':id')
  getGuest(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<GuestDto> {
    return this.guestsService.getGuest(member, id);
  }

  @Patch(':id')
  @RequirePermission('manageOwnBookings')
  updateGuest(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdateGuestDto,
  ): Promise<GuestDto> {
    return this.guestsService.updateGuest(member, id, body);
  }
}
