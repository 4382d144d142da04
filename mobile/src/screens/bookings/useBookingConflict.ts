import { useState } from 'react';
import { readConflicts } from '@/services/bookingService';
import type { Conflict } from '@/types/models';

export interface RefusedSlot {
  localStart: string;
  conflicts: Conflict[];
}

interface BookingConflictState {
  refusedSlot: RefusedSlot | undefined;
  /** Runs `saveBooking`, and turns a conflict into `refusedSlot`. Other errors are rethrown. */
  catchConflict: (localStart: string, saveBooking: () => Promise<void>) => Promise<void>;
  clearConflict: () => void;
}

export function useBookingConflict(): BookingConflictState {
  const [refusedSlot, setRefusedSlot] = useState<RefusedSlot>();

  async function catchConflict(
    localStart: string,
    saveBooking: () => Promise<void>,
  ): Promise<void> {
    try {
      await saveBooking();
    } catch (error) {
      const conflicts = readConflicts(error);
      if (!conflicts) throw error;
      setRefusedSlot({ localStart, conflicts });
    }
  }

  return { refusedSlot, catchConflict, clearConflict: () => setRefusedSlot(undefined) };
}
