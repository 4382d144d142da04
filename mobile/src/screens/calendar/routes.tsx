import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import type { BookingFilter } from '@/services/bookingService';
import type { Block } from '@/types/models';
import type { LocalRange } from '@/utils/localTime';
import { BlockEditorScreen } from './BlockEditorScreen';

export type CalendarView = 'month' | 'week' | 'list';
export type ListFilter = NonNullable<BookingFilter['status']> | 'all';

/** The Calendar tab keeps its state in its params, so that other screens can open any view. */
export interface CalendarTabParams {
  view?: CalendarView;
  date?: string;
  filter?: ListFilter;
  /** Shows the member filter, set to a user id or `all`. */
  member?: string;
}

export type CalendarRoutes = {
  /** An existing block, or the range of a new one. `userId` defaults to the signed-in user. */
  BlockEditor: Block | (LocalRange & { userId?: string });
};

export function renderCalendarScreens(): ReactElement {
  return <Stack.Screen name="BlockEditor" component={BlockEditorScreen} options={EDITOR_OPTIONS} />;
}
