import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { answerConfirmation, useConfirmationStore } from '@/stores/confirmationStore';
import { Button } from './Button';
import { Text } from './Text';

/** Renders the dialog that `requestConfirmation` opens. */
export function ConfirmationDialog(): ReactElement | null {
  const request = useConfirmationStore((state) => state.request);
  const { height } = useWindowDimensions();
  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive = true } = request;
  return (
    <Modal
      visible
      onDismiss={() => answerConfirmation(false)}
      overlayAccessibilityLabel="Close dialog"
      contentContainerStyle={{ margin: 24, borderRadius: 24 }}
    >
      <View role="alertdialog" aria-label={title} className="gap-2 rounded-sheet bg-surface p-5">
        <ScrollView
          tabIndex={0}
          style={{ maxHeight: height / 2 }}
          contentContainerClassName="gap-2 pb-2"
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button label={cancelLabel} variant="outline" onPress={() => answerConfirmation(false)} />
      </View>
    </Modal>
  );
}
