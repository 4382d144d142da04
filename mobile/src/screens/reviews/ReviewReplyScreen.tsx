import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { ScreenProps } from '@/navigation/types';
import { type Review, useReview, useSaveReply } from '@/services/reviewService';
import { showSuccess } from '@/utils/feedback';
import { createTextSchema } from '@/utils/fieldSchemas';
import { ReviewContent } from './components/ReviewContent';

const schema = z.object({ reply: createTextSchema(2000).min(1, 'Write your reply.') });

function ReplyEditor({ review }: { review: Review }): ReactElement {
  const navigation = useNavigation();
  const saveReply = useSaveReply(review.id);
  const form = useZodForm({
    schema,
    defaultValues: { reply: review.reply ?? '' },
    onSubmit: async (values) => {
      await saveReply.mutateAsync(values);
      showSuccess('Reply posted');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={review.reply ? 'Edit reply' : 'Reply'} submitLabel="Post reply">
      <Card>
        <ReviewContent review={review} />
      </Card>
      <TextField
        control={form.control}
        name="reply"
        label="Your reply"
        hint="Shown under the review on your website"
        autoFocus
        multiline
      />
    </FormScreen>
  );
}

export function ReviewReplyScreen({ route }: ScreenProps<'ReviewReply'>): ReactElement {
  const reviewQuery = useReview(route.params.reviewId);
  return (
    <QueryScreen kind="editor" title="Reply" query={reviewQuery} subject="this review">
      {(review) => <ReplyEditor review={review} />}
    </QueryScreen>
  );
}
