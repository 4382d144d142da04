import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Role } from '../common/access/permissions.js';
import { Database } from '../common/database/database.js';
import type { BusinessDto, CreateBusinessDto } from './dto/business.dto.js';

export type BusinessRow = Omit<BusinessDto, 'websiteUrl'>;

interface MemberBusinessRow extends BusinessRow {
  membershipId: string;
  role: Role;
  canEditWebsite: boolean;
}

const BUSINESS_COLUMNS = sql`
  business.id, business.name, business.slug, business.time_zone AS "timeZone", business.currency,
  business.currency_exponent AS "currencyExponent", business.home_waters AS "homeWaters",
  business.instant_book AS "instantBook", business.payment_account_id AS "paymentAccountId",
  business.contact_phone AS "contactPhone", business.contact_email AS "contactEmail",
  business.created_at AS "createdAt",
  EXISTS (SELECT FROM bookings WHERE business_id = business.id) AS "isCurrencyFixed"`;

@Injectable()
export class BusinessesRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the slug is taken. */
  insertBusiness(
    fields: CreateBusinessDto,
    currencyExponent: number,
  ): Promise<BusinessRow | undefined> {
    return this.database.queryOptionalRow(sql`
      INSERT INTO businesses AS business
        (name, slug, time_zone, currency, currency_exponent, home_waters)
      VALUES (${fields.name}, ${fields.slug}, ${fields.timeZone}, ${fields.currency},
        ${currencyExponent}, ${fields.homeWaters})
      ON CONFLICT (slug) DO NOTHING
      RETURNING ${BUSINESS_COLUMNS}`);
  }

  async insertOwnerMembership(businessId: string, userId: string): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO memberships (business_id, user_id, role, can_edit_website)
      VALUES (${businessId}, ${userId}, 'owner', true)`);
  }

  /** `FOR UPDATE` also blocks the insert of any row that refers to the business. */
  async lockBusiness(businessId: string): Promise<BusinessRow | undefined> {
    await this.database.executeStatement(sql`
      SELECT FROM businesses WHERE id = ${businessId} FOR UPDATE`);
    // A separate statement, so that it sees a booking that committed during the wait for the lock.
    return this.database.queryOptionalRow(sql`
      SELECT ${BUSINESS_COLUMNS} FROM businesses business WHERE business.id = ${businessId}`);
  }

  /** Returns undefined when another business has the slug. */
  updateBusiness(row: BusinessRow): Promise<BusinessRow | undefined> {
    return this.database.queryOptionalRow(sql`
      UPDATE businesses business
      SET name = ${row.name}, slug = ${row.slug}, time_zone = ${row.timeZone},
        currency = ${row.currency}, currency_exponent = ${row.currencyExponent},
        home_waters = ${row.homeWaters}, contact_phone = ${row.contactPhone},
        contact_email = ${row.contactEmail}
      WHERE business.id = ${row.id}
        AND NOT EXISTS (SELECT FROM businesses WHERE slug = ${row.slug} AND id <> ${row.id})
      RETURNING ${BUSINESS_COLUMNS}`);
  }

  async deleteBusiness(businessId: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      // The cascade can reach a trip or guest before the bookings that refer to it.
      await this.database.executeStatement(sql`SET CONSTRAINTS ALL DEFERRED`);
      await this.database.executeStatement(sql`DELETE FROM businesses WHERE id = ${businessId}`);
    });
  }

  listMemberBusinesses(userId: string): Promise<MemberBusinessRow[]> {
    return this.database.queryRows(sql`
      SELECT ${BUSINESS_COLUMNS}, membership.id AS "membershipId", membership.role,
        membership.can_edit_website AS "canEditWebsite"
      FROM memberships membership
      JOIN businesses business ON business.id = membership.business_id
      WHERE membership.user_id = ${userId} AND membership.status = 'active'
      ORDER BY membership.created_at`);
  }

  /** Region ids only: PostgreSQL reads a name such as CET as a fixed offset. */
  async listTimeZoneIds(): Promise<string[]> {
    const rows = await this.database.queryRows<{ name: string }>(sql`
      SELECT name FROM pg_timezone_names
      WHERE name = 'UTC'
        OR name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
      ORDER BY name`);
    return rows.map((row) => row.name);
  }
}
