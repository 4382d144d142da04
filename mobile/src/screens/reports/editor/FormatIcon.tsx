import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { TextFormat } from '@/adapters/RichTextEditor';
import type { ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

/** Ionicons has no glyphs for text formats. */
const GLYPHS: Record<TextFormat, { d: string; strokeWidth: number }> = {
  bold: { d: 'M8 12V6h4.5a3 3 0 0 1 0 6H8v6h5.5a3 3 0 0 0 0-6h-1', strokeWidth: 2.6 },
  italic: { d: 'M11 6h6M7 18h6M14 6l-4 12', strokeWidth: 2 },
  heading: { d: 'M7.5 6v12M16.5 6v12M7.5 12h9', strokeWidth: 2.2 },
  bulletList: {
    d: 'M10 6.5h10M10 12h10M10 17.5h10M4 6h1v1H4zM4 11.5h1v1H4zM4 17h1v1H4z',
    strokeWidth: 1.7,
  },
  orderedList: {
    d: 'M11 6.5h9M11 12h9M11 17.5h9M4 6l1.5-1v5M3.5 15c1-2 4.5-.5 2.5 1.5L3.5 19H7',
    strokeWidth: 1.7,
  },
};

interface FormatIconProps {
  format: TextFormat;
  color: ColorName;
}

export function FormatIcon({ format, color }: FormatIconProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
      <Path
        {...GLYPHS[format]}
        fill="none"
        stroke={colors[color]}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
