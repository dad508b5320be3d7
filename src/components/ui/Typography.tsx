import type {Ref} from 'react';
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
  ref?: Ref<Text>;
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
      // React Native translates `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={
        textProps['aria-live'] === 'polite' ? 'polite' : undefined
      }
      {...textProps}
      style={[
        variantStyle,
        {fontSize, lineHeight, color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}
