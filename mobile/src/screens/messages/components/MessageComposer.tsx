import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Composer } from 'react-native-gifted-chat';
import { Icon } from '@/components/Icon';
import { MAX_FONT_SCALE, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TEXT_STYLES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { setMessageDraft, useMessageDraft } from '@/stores/messageDraftStore';
import { formatCount, getFirstName } from '@/utils/formatText';
import { openTextMessage } from '@/utils/openTextMessage';
import type { Recipient } from '../useThreadContext';

const MAX_BODY_LENGTH = 5000;

interface MessageComposerProps {
  guest: Recipient;
  bottomInset: number;
  onSendEmail: (body: string) => void;
}

/** Sends by email, or hands the text to the phone's texting app when the guest has no email. */
export function MessageComposer({
  guest,
  bottomInset,
  onSendEmail,
}: MessageComposerProps): ReactElement {
  const colors = useColors();
  const draft = useMessageDraft(guest.id);
  const body = draft.trim();
  const excessLength = body.length - MAX_BODY_LENGTH;
  const canSend = body !== '' && excessLength <= 0;
  const firstName = getFirstName(guest.name);

  async function submitDraft(): Promise<void> {
    if (guest.email) onSendEmail(body);
    else if (await openTextMessage(guest.phone ?? '', body)) setMessageDraft(guest.id, '');
  }

  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: bottomInset + 12 }}
    >
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger">
          That’s {formatCount(excessLength, 'character')} too long. Send it in two parts.
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row rounded-[26px] border border-inputBorder px-2 py-[5px]">
          <Composer
            text={draft}
            textInputProps={{
              onChangeText: (text) => setMessageDraft(guest.id, text),
              // The name is not in the placeholder, where a long one would wrap and be clipped.
              placeholder: guest.email ? 'Message by email' : 'Message by text',
              accessibilityLabel: guest.email
                ? `Message ${firstName} by email`
                : `Text ${firstName}`,
              placeholderTextColor: colors.textMuted,
              cursorColor: colors.link,
              maxFontSizeMultiplier: MAX_FONT_SCALE,
              style: [TEXT_STYLES.input, { color: colors.text, maxHeight: 128 }],
            }}
          />
        </View>
        <Touchable
          aria-label={guest.email ? 'Send' : 'Open text message'}
          disabled={!canSend}
          onPress={() => void submitDraft()}
          className={`size-[52px] items-center justify-center rounded-full bg-primary ${canSend ? '' : 'opacity-50'}`}
        >
          <Icon name={guest.email ? 'arrow-up' : 'open-outline'} size={22} color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}
