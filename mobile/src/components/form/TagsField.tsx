import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { normalizeSearchText } from '@/utils/formatText';
import { Chip } from '../Chip';
import { LinkButton } from '../LinkButton';
import { Field } from './Field';
import { TextBox } from './TextBox';
import type { FieldBinding } from './useZodForm';

interface TagsFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string[]
> {
  label: string;
  placeholder: string;
  /** Offered as chips, in this order, and narrowed by the typed text. */
  suggestions?: string[];
}

const MAX_SUGGESTION_COUNT = 8;

/** Appends the comma-separated entries of `text`, except blanks and case-insensitive repeats. */
function appendTags(tags: string[], text: string): string[] {
  const candidates = [...tags, ...text.split(/[,;\n]/).map((entry) => entry.trim())];
  const keys = candidates.map((tag) => tag.toLowerCase());
  return candidates.filter((tag, index) => tag !== '' && keys.indexOf(tag.toLowerCase()) === index);
}

function filterSuggestions(suggestions: string[], tags: string[], text: string): string[] {
  const tagKeys = tags.map(normalizeSearchText);
  const search = normalizeSearchText(text);
  return suggestions
    .filter((suggestion) => {
      const key = normalizeSearchText(suggestion);
      return key.includes(search) && !tagKeys.includes(key);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** A list of short labels. The form's value includes text that is typed but not yet added. */
export function TagsField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  placeholder,
  suggestions = [],
}: TagsFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [tags, setTags] = useState<string[]>(value);
  const [draft, setDraft] = useState('');
  const offeredTags = filterSuggestions(suggestions, tags, draft);

  function updateTags(nextTags: string[], nextDraft: string): void {
    setTags(nextTags);
    setDraft(nextDraft);
    onChange(appendTags(nextTags, nextDraft));
  }

  function addTags(text: string): void {
    updateTags(appendTags(tags, text), '');
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <TextBox
        label={label}
        icon="fish-outline"
        placeholder={placeholder}
        inputRef={ref}
        value={draft}
        isInvalid={fieldState.invalid}
        autoCapitalize="words"
        submitBehavior="submit"
        onChangeText={(text) => (/[,;]\s*$/.test(text) ? addTags(text) : updateTags(tags, text))}
        onSubmitEditing={() => addTags(draft)}
        trailing={draft.trim() !== '' && <LinkButton label="Add" onPress={() => addTags(draft)} />}
      />
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-0.5">
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Remove ${tag}`}
              trailingIcon="close"
              onPress={() =>
                updateTags(
                  tags.filter((other) => other !== tag),
                  draft,
                )
              }
            />
          ))}
        </View>
      )}
      {offeredTags.length > 0 && (
        <View className="pt-1.5">
          <Field label="Suggestions">
            <View className="flex-row flex-wrap gap-2">
              {offeredTags.map((tag) => (
                <Chip
                  key={tag}
                  label={tag}
                  accessibilityLabel={`Add ${tag}`}
                  icon="add"
                  onPress={() => addTags(tag)}
                />
              ))}
            </View>
          </Field>
        </View>
      )}
    </Field>
  );
}
