import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Role } from '../common/access/permissions.js';
import { Database } from '../common/database/database.js';
import type { AvailabilityRuleDto, BookingSettingsDto } from './dto/availability.dto.js';
import { type HoursScope, matchHoursScope } from './hours-scope.js';

@Injectable()
export class AvailabilityRepository {
  constructor(private readonly database: Database) {}

  async findActiveRole(businessId: string, userId: string): Promise<Role | undefined> {
    const membership = await this.database.queryOptionalRow<{ role: Role }>(sql`
      SELECT role FROM memberships
      WHERE business_id = ${businessId} AND user_id = ${userId} AND status = 'active'`);
    return membership?.role;
  }

  getSettings(businessId: string): Promise<BookingSettingsDto> {
    return this.database.queryRow(sql`
      SELECT instant_book AS "instantBook", buffer_minutes AS "bufferMinutes",
        min_notice_hours AS "minNoticeHours", max_advance_days AS "maxAdvanceDays"
      FROM businesses WHERE id = ${businessId}`);
  }

  async updateSettings(businessId: string, changes: Partial<BookingSettingsDto>): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE businesses
      SET instant_book = coalesce(${changes.instantBook}, instant_book),
        buffer_minutes = coalesce(${changes.bufferMinutes}, buffer_minutes),
        min_notice_hours = coalesce(${changes.minNoticeHours}, min_notice_hours),
        max_advance_days = coalesce(${changes.maxAdvanceDays}, max_advance_days)
      WHERE id = ${businessId}`);
  }

  listRules(scope: HoursScope): Promise<AvailabilityRuleDto[]> {
    return this.database.queryRows(sql`
      SELECT weekday, start_time AS start, end_time AS end FROM availability_rules
      WHERE ${matchHoursScope(scope)} ORDER BY weekday, start_time`);
  }

  replaceRules(scope: HoursScope, rules: AvailabilityRuleDto[]): Promise<void> {
    return this.database.runInTransaction(async () => {
      // Without the lock, concurrent replacements would each keep the other's new rows.
      await this.database.executeStatement(sql`
        SELECT FROM businesses WHERE id = ${scope.businessId} FOR NO KEY UPDATE`);
      await this.database.executeStatement(sql`
        DELETE FROM availability_rules WHERE ${matchHoursScope(scope)}`);
      await this.database.executeStatement(sql`
        INSERT INTO availability_rules (business_id, user_id, weekday, start_time, end_time)
        SELECT ${scope.businessId}, ${scope.userId}, rule.weekday, rule.start, rule.end
        FROM json_to_recordset(${JSON.stringify(rules)})
          AS rule (weekday integer, start time, "end" time)`);
    });
  }
}
