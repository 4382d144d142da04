import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { MemberDto } from './dto/member.dto.js';

@Injectable()
export class MembersRepository {
  constructor(private readonly database: Database) {}

  listMembers(viewer: Member): Promise<MemberDto[]> {
    return this.database.queryRows(sql`
      SELECT membership.id, membership.business_id AS "businessId", users.id AS "userId",
        users.display_name AS "displayName",
        CASE WHEN ${hasPermission(viewer, 'manageTeam')} THEN users.email END AS email,
        membership.role, membership.can_edit_website AS "canEditWebsite", membership.status
      FROM memberships membership
      JOIN users ON users.id = membership.user_id
      WHERE membership.business_id = ${viewer.businessId} AND membership.status = 'active'
      ORDER BY membership.role <> 'owner', membership.role, users.display_name, users.id`);
  }
}
