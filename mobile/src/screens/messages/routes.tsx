import type { ReactElement } from 'react';

export type MessageRoutes = {
  /** `bookingId` is the booking that new messages concern. The default is the guest's next one. */
  Thread: { guestId: string; bookingId?: string };
  NewMessage: undefined;
};

export const MESSAGE_LINKS = {};

export function renderMessageScreens(): ReactElement {
  return <></>;
}
