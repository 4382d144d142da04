import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <View className="-mr-2.5">
      <IconButton
        isPlain
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={isRevealed ? 'Hide password' : 'Show password'}
        color="textMuted"
        onPress={() => setIsRevealed(!isRevealed)}
      />
    </View>
  );
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={revealButton}
      {...props}
    />
  );
}
