import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tokens';
import type { Permission } from '@/types/models';

export interface MenuItem {
  label: string;
  route:
    | 'Trips'
    | 'Availability'
    | 'WebsiteEditor'
    | 'Photos'
    | 'Guests'
    | 'Insights'
    | 'Reviews'
    | 'CalendarConnections'
    | 'Team'
    | 'PaymentsSetup';
  icon: IconName;
  tone?: Tone;
  /** Without it, every member has the item. */
  permission?: Permission;
}

interface Menu {
  shortcuts: MenuItem[];
  features: MenuItem[];
  setup: MenuItem[];
}

const SHORTCUT_COUNT = 3;

const SHORTCUT_CANDIDATES: MenuItem[] = [
  { label: 'Trips', route: 'Trips', icon: 'boat-outline' },
  {
    label: 'Availability',
    route: 'Availability',
    icon: 'time-outline',
    permission: 'editOwnHours',
  },
  { label: 'Website', route: 'WebsiteEditor', icon: 'globe-outline', permission: 'editWebsite' },
  { label: 'Photos', route: 'Photos', icon: 'images-outline', tone: 'accent' },
  { label: 'Guests', route: 'Guests', icon: 'person-outline', tone: 'success' },
];

const FEATURE_ITEMS: MenuItem[] = [
  {
    label: 'Insights',
    route: 'Insights',
    icon: 'stats-chart-outline',
    tone: 'info',
    permission: 'viewInsights',
  },
  { label: 'Reviews', route: 'Reviews', icon: 'star-outline', tone: 'warning' },
];

const SETUP_ITEMS: MenuItem[] = [
  { label: 'Calendar connections', route: 'CalendarConnections', icon: 'sync-outline' },
  { label: 'Team', route: 'Team', icon: 'people-outline', permission: 'manageTeam' },
  {
    label: 'Payments setup',
    route: 'PaymentsSetup',
    icon: 'card-outline',
    permission: 'managePayments',
  },
];

/** Every role gets three shortcuts. The remaining candidates follow the features. */
export function buildMenu(permissions: Permission[]): Menu {
  const isPermitted = ({ permission }: MenuItem): boolean =>
    !permission || permissions.includes(permission);
  const candidates = SHORTCUT_CANDIDATES.filter(isPermitted);
  return {
    shortcuts: candidates.slice(0, SHORTCUT_COUNT),
    features: [...FEATURE_ITEMS.filter(isPermitted), ...candidates.slice(SHORTCUT_COUNT)],
    setup: SETUP_ITEMS.filter(isPermitted),
  };
}
