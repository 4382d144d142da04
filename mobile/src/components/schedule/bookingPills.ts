import type { Booking } from '@/types/models';
import type { PillProps } from '../Pill';

export const STATUS_PILLS: Record<Booking['status'], PillProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'checkmark' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Canceled', tone: 'danger' },
  no_show: { label: 'No-show', tone: 'danger' },
};

export const SYNC_PILLS: Record<'pending' | 'failed', PillProps> = {
  pending: { label: 'Pending sync', tone: 'warning' },
  failed: { label: 'Not sent', tone: 'danger', icon: 'alert-circle' },
};

export const CONFLICT_PILL: PillProps = { label: 'Conflict', tone: 'danger', icon: 'alert-circle' };
