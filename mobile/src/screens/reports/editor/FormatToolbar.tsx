import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import type { RichTextControls, TextFormat } from '@/adapters/RichTextEditor';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { showToast } from '@/utils/feedback';
import { FormatIcon } from './FormatIcon';
import { LinkSheet } from './LinkSheet';

const FORMAT_OPTIONS: { format: TextFormat; label: string }[] = [
  { format: 'bold', label: 'Bold' },
  { format: 'italic', label: 'Italic' },
  { format: 'heading', label: 'Heading' },
  { format: 'bulletList', label: 'Bulleted list' },
  { format: 'orderedList', label: 'Numbered list' },
];

interface ToggleButtonProps extends PropsWithChildren {
  label: string;
  isActive: boolean;
  onPress: () => void;
}

interface FormatToolbarProps {
  controls: RichTextControls;
  /** Called when the editor has the focus and the keyboard is open. */
  onTypingStart: () => void;
}

function ToggleButton({ label, isActive, onPress, children }: ToggleButtonProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isActive}
      onPress={() => onPress()}
      className="size-11 p-1"
    >
      <View
        className={`flex-1 items-center justify-center rounded-lg ${isActive ? 'bg-primary' : ''}`}
      >
        {children}
      </View>
    </Touchable>
  );
}

export function FormatToolbar({ controls, onTypingStart }: FormatToolbarProps): ReactElement {
  const { formats, linkUrl, hasSelection, setLink, blurEditor } = controls;
  const isTyping = useKeyboardState((state) => state.height) > 0 && controls.isFocused;
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);

  useEffect(() => {
    if (!isTyping) return undefined;
    onTypingStart();
    // A keyboard that is still rising has not yet extended the form's scroll range.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', onTypingStart);
    return (): void => subscription.remove();
  }, [isTyping, onTypingStart]);

  function editLink(): void {
    if (hasSelection || linkUrl) setIsLinkSheetOpen(true);
    else showToast('info', 'Select the words you want to link first.');
  }

  return (
    <View className="flex-row bg-surfaceMuted px-1">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {FORMAT_OPTIONS.map(({ format, label }) => {
          const { isActive, toggleFormat } = formats[format];
          return (
            <ToggleButton key={format} label={label} isActive={isActive} onPress={toggleFormat}>
              <FormatIcon format={format} color={isActive ? 'onPrimary' : 'text'} />
            </ToggleButton>
          );
        })}
        <ToggleButton label="Link" isActive={linkUrl !== null} onPress={editLink}>
          <Icon name="link" color={linkUrl ? 'onPrimary' : 'text'} />
        </ToggleButton>
      </ScrollView>
      {isTyping && (
        <IconButton isPlain icon="chevron-down" label="Hide keyboard" onPress={blurEditor} />
      )}
      {isLinkSheetOpen && (
        <LinkSheet url={linkUrl} onChange={setLink} onClose={() => setIsLinkSheetOpen(false)} />
      )}
    </View>
  );
}
