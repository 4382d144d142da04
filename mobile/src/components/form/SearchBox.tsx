import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton } from '../IconButton';
import { TextBox } from './TextBox';

export const SEARCH_DELAY_MS = 200;

interface SearchBoxProps {
  label: string;
  autoFocus?: boolean;
  /** Called with the trimmed text after typing pauses. */
  onSearch: (search: string) => void;
}

export function SearchBox({ label, autoFocus, onSearch }: SearchBoxProps): ReactElement {
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  const clearButton = (
    <View className="-mr-3">
      <IconButton
        isPlain
        icon="close-circle"
        label="Clear search"
        color="textMuted"
        onPress={() => changeText('')}
      />
    </View>
  );
  return (
    <TextBox
      label={label}
      autoFocus={autoFocus}
      placeholder={label}
      icon="search-outline"
      value={text}
      onChangeText={changeText}
      maxLength={200}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={text !== '' && clearButton}
    />
  );
}
