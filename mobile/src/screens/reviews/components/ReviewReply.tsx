import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { usePermission } from '@/hooks/useAccount';
import { type Review, useDeleteReply } from '@/services/reviewService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';

/** The reply to a review, or the button that starts one. */
export function ReviewReply({ review }: { review: Review }): ReactElement | null {
  const navigation = useNavigation();
  const canReply = usePermission('editWebsite');
  const deleteReply = useDeleteReply(review.id);
  const openEditor = (): void => navigation.navigate('ReviewReply', { reviewId: review.id });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reply?',
      message: 'It comes off your website. The review itself stays.',
      confirmLabel: 'Delete reply',
      cancelLabel: 'Keep reply',
    });
    if (isConfirmed) await reportOutcome(deleteReply.mutateAsync(), 'Reply deleted');
  }

  if (!review.reply) {
    return canReply ? (
      <Button
        isCompact
        variant="tonal"
        icon="arrow-undo-outline"
        label="Reply"
        accessibilityLabel={`Reply to ${review.authorName}`}
        onPress={openEditor}
      />
    ) : null;
  }
  return (
    <View className="rounded-control bg-surfaceMuted p-3">
      <View className="flex-row items-center justify-between pb-1">
        <Text variant="caption" color="textMuted">
          {canReply ? 'Your reply' : 'Reply'}
        </Text>
        {canReply && (
          <View className="-my-3 -mr-3 flex-row">
            <IconButton
              isPlain
              icon="create-outline"
              color="link"
              label={`Edit reply to ${review.authorName}`}
              onPress={openEditor}
            />
            <IconButton
              isPlain
              icon="trash-outline"
              color="textMuted"
              label={`Delete reply to ${review.authorName}`}
              onPress={requestDeletion}
            />
          </View>
        )}
      </View>
      <Text>{review.reply}</Text>
    </View>
  );
}
