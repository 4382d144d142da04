import type { Membership } from '@/types/models';

export const ROLE_LABELS: Record<Membership['role'], string> = {
  owner: 'Owner',
  guide: 'Guide',
  mate: 'Mate',
};
