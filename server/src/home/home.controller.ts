import { Controller, Get } from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { HomeDto } from './dto/home.dto.js';
import { HomeService } from './home.service.js';

@Controller('api/v1/home')
export class HomeController {
  constructor(private readonly homeService: HomeService) {}

  /** Everything that the app's Home screen shows. */
  @Get()
  getHome(@CurrentMember() member: Member): Promise<HomeDto> {
    return this.homeService.getHome(member);
  }
}
