export type Role = 'owner' | 'guide' | 'mate';

const PERMISSIONS = [
  'viewAllBookings',
  'manageOwnBookings',
  'manageAllBookings',
  'manageAllBlocks',
  'editOwnHours',
  'editAllHours',
  'manageAllContent',
  'editWebsite',
  'editTrips',
  'viewInsights',
  'managePayments',
  'manageTeam',
  'manageBusiness',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

const GUIDE_PERMISSIONS: Permission[] = ['viewAllBookings', 'manageOwnBookings', 'editOwnHours'];

export function listPermissions(role: Role, canEditWebsite: boolean): Permission[] {
  if (role === 'owner') return [...PERMISSIONS];
  const rolePermissions = role === 'guide' ? GUIDE_PERMISSIONS : [];
  return canEditWebsite ? [...rolePermissions, 'editWebsite'] : rolePermissions;
}
