import { checkmark, close, fishOutline, hourglassOutline, removeOutline } from 'ionicons/icons';
import type { BookingStatus } from '../../bookings/dto/booking.dto.js';
import type { Tone } from '../components/tone.js';

export const STATUS_STYLES: Record<BookingStatus, { label: string; tone: Tone; icon: string }> = {
  pending: { label: 'Pending', tone: 'warning', icon: hourglassOutline },
  confirmed: { label: 'Confirmed', tone: 'success', icon: checkmark },
  completed: { label: 'Completed', tone: 'info', icon: fishOutline },
  cancelled: { label: 'Canceled', tone: 'danger', icon: close },
  no_show: { label: 'No-show', tone: 'neutral', icon: removeOutline },
};
