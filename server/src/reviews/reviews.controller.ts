import { Body, Controller, Delete, Get, Param, ParseUUIDPipe, Put, Query } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { ReviewSummaryDto } from './dto/review-summary.dto.js';
import { ListReviewsQueryDto, ReviewDto, ReviewPageDto, SaveReplyDto } from './dto/review.dto.js';
import { ReviewsService } from './reviews.service.js';

/** A review comes from the guest's booking page. Members can change only its reply. */
@Controller('api/v1/reviews')
export class ReviewsController {
  constructor(private readonly reviewsService: ReviewsService) {}

  /** Lists the newest first. */
  @Get()
  listReviews(
    @CurrentMember() member: Member,
    @Query() query: ListReviewsQueryDto,
  ): Promise<ReviewPageDto> {
    return this.reviewsService.listReviews(member, query);
  }

  @Get('summary')
  getReviewSummary(@CurrentMember() member: Member): Promise<ReviewSummaryDto> {
    return this.reviewsService.getSummary(member);
  }

  @Get(':id')
  getReview(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<ReviewDto> {
    return this.reviewsService.getReview(member, id);
  }

  @Put(':id/reply')
  @RequirePermission('editWebsite')
  saveReviewReply(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: SaveReplyDto,
  ): Promise<ReviewDto> {
    return this.reviewsService.saveReply(member, id, body.reply);
  }

  @Delete(':id/reply')
  @RequirePermission('editWebsite')
  deleteReviewReply(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<ReviewDto> {
    return this.reviewsService.saveReply(member, id, null);
  }
}
