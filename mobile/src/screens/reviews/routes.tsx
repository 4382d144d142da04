import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { ReviewReplyScreen } from './ReviewReplyScreen';
import { ReviewsScreen } from './ReviewsScreen';

export type ReviewRoutes = {
  Reviews: undefined;
  ReviewReply: { reviewId: string };
};

export const REVIEW_LINKS = { Reviews: 'reviews' };

export function renderReviewScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="ReviewReply" component={ReviewReplyScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
