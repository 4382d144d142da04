import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from '../Icon';
import { MAX_FONT_SCALE, Text } from '../Text';

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  inputRef?: Ref<TextInput>;
}

function Affix({ text }: { text?: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="input" color="textMuted">
      {text}
    </Text>
  );
}

/** A bordered text input that is not bound to a form. */
export function TextBox({
  label,
  icon,
  prefix,
  suffix,
  trailing,
  isInvalid = false,
  inputRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const textInputRef = useRef<TextInput>(null);
  useImperativeHandle(inputRef, () => textInputRef.current as TextInput, []);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-link' : 'border-inputBorder';
  return (
    // A press on the icon, an affix or the padding also focuses the input.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => textInputRef.current?.focus()}
      className={`flex-row items-center gap-2.5 rounded-control border bg-surface px-3.5 outline-none ${isInvalid ? 'border-danger' : validBorderClassName}`}
    >
      {icon && <Icon name={icon} />}
      <Affix text={prefix} />
      <TextInput
        ref={textInputRef}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.link}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={{ fontFamily: FONT_FAMILIES.regular, fontSize: 15, color: colors.text }}
        className={`min-w-0 flex-1 px-0 outline-none ${inputProps.multiline ? 'min-h-28 py-3.5' : 'min-h-[50px] py-2'}`}
        {...inputProps}
      />
      <Affix text={suffix} />
      {trailing}
    </Pressable>
  );
}
