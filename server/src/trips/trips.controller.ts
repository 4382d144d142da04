import { Body, Controller, Delete, Get, Param, ParseUUIDPipe, Patch, Post } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { CreateTripDto, UpdateTripDto } from './dto/save-trip.dto.js';
import { TripDto, TripRemovalDto } from './dto/trip.dto.js';
import { TripsService } from './trips.service.js';

@Controller('api/v1/trips')
export class TripsController {
  constructor(private readonly tripsService: TripsService) {}

  /** Lists every trip of the business, active ones first. */
  @Get()
  listTrips(@CurrentMember() member: Member): Promise<TripDto[]> {
    return this.tripsService.listTrips(member.businessId);
  }

  @Get(':id')
  getTrip(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<TripDto> {
    return this.tripsService.getTrip(member.businessId, id);
  }

  @Post()
  @RequirePermission('editTrips')
  createTrip(@CurrentMember() member: Member, @Body() body: CreateTripDto): Promise<TripDto> {
    return this.tripsService.createTrip(member.businessId, body);
  }

  /** Existing bookings keep their price and duration. */
  @Patch(':id')
  @RequirePermission('editTrips')
  updateTrip(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdateTripDto,
  ): Promise<TripDto> {
    return this.tripsService.updateTrip(member.businessId, id, body);
  }

  /** Deletes the trip, or deactivates it if it has bookings. */
  @Delete(':id')
  @RequirePermission('editTrips')
  removeTrip(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<TripRemovalDto> {
    return this.tripsService.removeTrip(member.businessId, id);
  }
}
