import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { UsersModule } from '../users/users.module.js';
import { AssignmentNotifier } from './assignment-notifier.js';
import { AssignmentsRepository } from './assignments.repository.js';
import { AssignmentsService } from './assignments.service.js';
import { InvitesController } from './invites.controller.js';
import { InvitesRepository } from './invites.repository.js';
import { InvitesService } from './invites.service.js';
import { MembersController } from './members.controller.js';
import { MembersRepository } from './members.repository.js';
import { MembersService } from './members.service.js';
import { ReceivedInvitesController } from './received-invites.controller.js';
import { ReceivedInvitesService } from './received-invites.service.js';

@Module({
  imports: [BlocksModule, BookingsModule, UsersModule],
  controllers: [InvitesController, MembersController, ReceivedInvitesController],
  providers: [
    AssignmentNotifier,
    AssignmentsRepository,
    AssignmentsService,
    InvitesRepository,
    InvitesService,
    MembersRepository,
    MembersService,
    ReceivedInvitesService,
  ],
  exports: [MembersService],
})
export class TeamModule {}
