import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Patch,
  Post,
} from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { BlocksService } from './blocks.service.js';
import { BlockDto, CreateBlockDto, UpdateBlockDto } from './dto/block.dto.js';

@Controller('api/v1/blocks')
export class BlocksController {
  constructor(private readonly blocksService: BlocksService) {}

  @Post()
  createBlock(@CurrentMember() member: Member, @Body() body: CreateBlockDto): Promise<BlockDto> {
    return this.blocksService.createBlock(member, body);
  }

  @Patch(':id')
  updateBlock(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdateBlockDto,
  ): Promise<BlockDto> {
    return this.blocksService.updateBlock(member, id, body);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteBlock(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.blocksService.deleteBlock(member, id);
  }
}
