import { Poppins_400Regular_Italic } from '@expo-google-fonts/poppins/400Regular_Italic';
import { Poppins_600SemiBold_Italic } from '@expo-google-fonts/poppins/600SemiBold_Italic';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Text as InlineText, View } from 'react-native';
import { Text } from '@/components/Text';
import { FONT_FAMILIES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import type { Schemas } from '@/types/models';
import { openLink } from '@/utils/contactLinks';

type TextSpan = Schemas['TextSpanDto'];

/** iOS does not slant a custom font, so italic text needs its own faces. */
const ITALIC_FONTS = { Poppins_400Regular_Italic, Poppins_600SemiBold_Italic };

const PARAGRAPH_STYLE = { fontSize: 16, lineHeight: 26 };
const LIST_INDENT = 24;

/** Plain text inherits the family of its block. */
function getFontFamily(isBold: boolean, isItalic: boolean): string | undefined {
  if (isItalic) return isBold ? 'Poppins_600SemiBold_Italic' : 'Poppins_400Regular_Italic';
  return isBold ? FONT_FAMILIES.semibold : undefined;
}

export function ReportBody({ blocks }: { blocks: Schemas['TextBlockDto'][] }): ReactElement {
  const colors = useColors();
  const [areItalicsLoaded] = useFonts(ITALIC_FONTS);

  function renderSpan({ text, isBold, isItalic, href }: TextSpan, index: number): ReactElement {
    const fontFamily = getFontFamily(isBold, isItalic && areItalicsLoaded);
    return href ? (
      <InlineText
        key={index}
        role="link"
        onPress={() => openLink(href)}
        style={{ fontFamily, color: colors.link, textDecorationLine: 'underline' }}
      >
        {text}
      </InlineText>
    ) : (
      <InlineText key={index} style={{ fontFamily }}>
        {text}
      </InlineText>
    );
  }

  return (
    <View className="gap-3">
      {blocks.map(({ isHeading, listDepth, listMarker, spans }, index) => (
        <View key={index} className={`flex-row ${listDepth > 0 ? '-mt-1.5' : ''}`}>
          {listDepth > 0 && (
            <Text
              color="link"
              className="pr-2 text-right"
              style={[PARAGRAPH_STYLE, { minWidth: listDepth * LIST_INDENT }]}
            >
              {listMarker}
            </Text>
          )}
          {isHeading ? (
            <Text role="heading" aria-level={3} variant="heading" className="mt-2 flex-1">
              {spans.map(renderSpan)}
            </Text>
          ) : (
            <Text selectable className="flex-1" style={PARAGRAPH_STYLE}>
              {spans.map(renderSpan)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
