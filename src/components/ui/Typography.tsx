import {Text, type TextProps, type TextStyle} from 'react-native';
import {textScale} from '../../styles/deviceSizing';
import {
  colors,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../styles/tokens';

export const MAX_FONT_SCALE = 2;

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's font size. The line height keeps its ratio. */
  size?: number;
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  align,
  size,
  style,
  ...textProps
}: TypographyProps) {
  const variantStyle = textVariants[variant];
  const fontSize = Math.round((size ?? variantStyle.fontSize) * textScale);
  const lineHeight = Math.round(
    (fontSize * variantStyle.lineHeight) / variantStyle.fontSize,
  );
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyle,
        {fontSize, lineHeight, color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}
