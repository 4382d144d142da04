import { BusinessSettingsService } from '../../src/settings/business-settings.service.js';
import { InvitesService } from '../../src/team/invites.service.js';
import { createVerifiedUser } from './seed-business.js';
import type { SeedContext } from './seed-context.js';
import { TEST_LOGINS } from './test-logins.js';

export async function seedTeam({ app, owner }: SeedContext): Promise<void> {
  await app.get(BusinessSettingsService).updateBusiness(owner.businessId, {
    contactPhone: '(239) 555-0117',
    contactEmail: 'hello@pineislandcharters.test',
  });
  await createVerifiedUser(app, 'invitee');
  await app.get(InvitesService).sendInvite(owner, {
    email: TEST_LOGINS.invitee.email,
    role: 'mate',
    canEditWebsite: false,
  });
}
