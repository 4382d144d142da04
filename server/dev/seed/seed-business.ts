import type { INestApplicationContext } from '@nestjs/common';
import sql from 'sql-template-tag';
import { BusinessesService } from '../../src/businesses/businesses.service.js';
import { listPermissions } from '../../src/common/access/permissions.js';
import { Database } from '../../src/common/database/database.js';
import { UsersService } from '../../src/users/users.service.js';
import { SEED_TIME_ZONE, type SeedContext } from './seed-context.js';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins.js';

export async function createVerifiedUser(
  app: INestApplicationContext,
  login: keyof typeof TEST_LOGINS,
): Promise<string> {
  const usersService = app.get(UsersService);
  const { email, displayName } = TEST_LOGINS[login];
  const user = await usersService.createUser(email, TEST_PASSWORD, displayName);
  await usersService.markEmailVerified(user.id, email);
  return user.id;
}

export async function seedBusiness(app: INestApplicationContext): Promise<SeedContext> {
  const database = app.get(Database);
  const ownerUserId = await createVerifiedUser(app, 'owner');
  const guideUserId = await createVerifiedUser(app, 'guide');
  const mateUserId = await createVerifiedUser(app, 'mate');

  const business = await app.get(BusinessesService).createBusiness(ownerUserId, {
    name: 'Pine Island Charters',
    slug: 'pine-island-charters',
    timeZone: SEED_TIME_ZONE,
    currency: 'USD',
    homeWaters: 'Pine Island Sound, Florida',
  });
  await database.executeStatement(sql`
    INSERT INTO memberships (business_id, user_id, role, can_edit_website)
    VALUES (${business.id}, ${guideUserId}, 'guide', true),
      (${business.id}, ${mateUserId}, 'mate', false)`);

  const owner = {
    userId: ownerUserId,
    businessId: business.id,
    timeZone: business.timeZone,
    role: 'owner' as const,
    permissions: listPermissions('owner', true),
  };
  return { app, database, owner, guideUserId, mateUserId };
}
