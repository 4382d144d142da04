import { type ReactElement, useCallback, useContext, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '@/adapters/Adapters';
import { Field } from '@/components/form/Field';
import { RevealViewContext } from '@/components/form/FormScrollView';
import { FormatToolbar } from './FormatToolbar';
import type { ReportFieldProps } from './reportForm';

/** Leaves room for the targets on the first screen. */
const SHORT_BODY_HEIGHT = 140;
const SHORT_BODY_LENGTH = 160;
const LONG_BODY_HEIGHT = 300;
const MIN_HEIGHT = 96;
/** The screen header, the toolbar, the Publish button and the gaps between them. */
const RESERVED_HEIGHT = 214;

/** With the keyboard open, the text fills the space above it, and the toolbar stays in view. */
function useEditorHeight(bodyHtml: string): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  if (keyboardHeight > 0) {
    return Math.max(MIN_HEIGHT, height - insets.top - keyboardHeight - RESERVED_HEIGHT);
  }
  return bodyHtml.length > SHORT_BODY_LENGTH ? LONG_BODY_HEIGHT : SHORT_BODY_HEIGHT;
}

export function BodyField({ control }: ReportFieldProps): ReactElement {
  const { RichTextEditor } = useAdapters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'bodyHtml' });
  const height = useEditorHeight(value);
  const frameRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);

  // The form scrolls to a focused TextInput by itself, but cannot see the focus inside a WebView.
  const revealEditor = useCallback((): void => {
    if (frameRef.current) revealView(frameRef.current);
  }, [revealView]);

  return (
    <Field error={fieldState.error?.message} focusRef={ref}>
      <View
        ref={frameRef}
        className={`overflow-hidden rounded-card border bg-surface ${fieldState.invalid ? 'border-danger' : 'border-border'}`}
      >
        <RichTextEditor
          label="Report"
          placeholder="How was the bite? What worked?"
          html={value}
          onChange={onChange}
          height={height}
          renderToolbar={(controls) => (
            <FormatToolbar controls={controls} onTypingStart={revealEditor} />
          )}
        />
      </View>
    </Field>
  );
}
