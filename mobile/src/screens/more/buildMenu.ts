import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tokens';
import type { Permission } from '@/types/models';

type FilledIconName<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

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
  /** A shortcut shows it filled, and a row outlined. */
  icon: FilledIconName;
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
  { label: 'Trips', route: 'Trips', icon: 'boat' },
  {
    label: 'Availability',
    route: 'Availability',
    icon: 'time',
    permission: 'editOwnHours',
  },
  { label: 'Website', route: 'WebsiteEditor', icon: 'globe', permission: 'editWebsite' },
  { label: 'Photos', route: 'Photos', icon: 'images', tone: 'accent' },
  { label: 'Guests', route: 'Guests', icon: 'person', tone: 'success' },
];

const FEATURE_ITEMS: MenuItem[] = [
  {
    label: 'Insights',
    route: 'Insights',
    icon: 'stats-chart',
    tone: 'info',
    permission: 'viewInsights',
  },
  { label: 'Reviews', route: 'Reviews', icon: 'star', tone: 'warning' },
];

const SETUP_ITEMS: MenuItem[] = [
  { label: 'Calendar connections', route: 'CalendarConnections', icon: 'sync' },
  { label: 'Team', route: 'Team', icon: 'people', permission: 'manageTeam' },
  {
    label: 'Payments setup',
    route: 'PaymentsSetup',
    icon: 'card',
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
