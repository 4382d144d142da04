import { PartialType } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsBoolean, IsIn, IsNumber, Max, Min } from 'class-validator';
import { IsTimeOfDay } from '../../common/validation/time-validators.js';
import {
  IsAmount,
  IsId,
  IsIdList,
  IsIntInRange,
  IsNullable,
  IsOmittable,
  IsTagList,
  IsText,
} from '../../common/validation/value-validators.js';
import { COVER_SCENES, type CoverScene } from './trip.dto.js';

export class CreateTripDto {
  @IsText({ maxLength: 100 })
  title: string;

  @IsTagList()
  species: string[];

  @Max(24)
  @Min(0.5)
  @IsNumber()
  durationHours: number;

  @IsIntInRange(1, 100)
  capacity: number;

  @IsAmount()
  basePrice: number;

  @IsAmount()
  extraGuestPrice: number;

  @IsIntInRange(0, 100)
  depositPct: number;

  @IsText({ maxLength: 5000, allowEmpty: true, multiline: true })
  description: string;

  @IsBoolean()
  active: boolean;

  @IsOmittable()
  @IsTimeOfDay({ each: true })
  @ArrayMaxSize(48)
  @IsArray()
  departureTimes?: string[];

  @IsNullable()
  @IsText({ maxLength: 300 })
  meetingPoint?: string | null;

  @IsNullable()
  @IsText({ maxLength: 5000, multiline: true })
  guestInstructions?: string | null;

  @IsOmittable()
  @IsIn(COVER_SCENES)
  coverScene?: CoverScene;

  /** Without it, the first of `photoIds` is shown as the cover. */
  @IsNullable()
  @IsId()
  coverPhotoId?: string | null;

  /** The photos on the trip's page, in order. */
  @IsOmittable()
  @IsIdList(12)
  photoIds?: string[];
}

export class UpdateTripDto extends PartialType(CreateTripDto, { skipNullProperties: false }) {}
