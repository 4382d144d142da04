import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Field } from '@/components/form/Field';
import { MAX_FONT_SCALE } from '@/components/Text';
import { TEXT_STYLES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { MAX_TITLE_LENGTH, type ReportFieldProps } from './reportForm';

export function TitleField({ control }: ReportFieldProps): ReactElement {
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });
  return (
    <Field error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label="Title"
        placeholder="Add a title"
        value={value}
        onChangeText={onChange}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        maxLength={MAX_TITLE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.link}
        style={[TEXT_STYLES.figure, { color: colors.text }]}
        className={`min-h-11 border-b px-0 py-2 outline-none ${fieldState.invalid ? 'border-danger' : 'border-transparent focus:border-link'}`}
      />
    </Field>
  );
}
