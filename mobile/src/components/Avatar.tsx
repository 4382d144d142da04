import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { getInitials } from '@/utils/formatText';
import { Text } from './Text';

const TONES: Tone[] = ['info', 'accent', 'success', 'warning'];
/** A prime, so that every character affects the tone. */
const HASH_MODULUS = 997;

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

/** A name always gets the same tone. */
function pickTone(name: string): Tone {
  const hash = [...name].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return TONES[hash % TONES.length] ?? 'info';
}

export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  const colors = useColors();
  const tone = pickTone(name);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'size-14' : 'size-11'}`}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Text variant={isLarge ? 'section' : 'action'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
