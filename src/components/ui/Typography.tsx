import type {Ref} from 'react';
import {PixelRatio, Text, type TextProps, type TextStyle} from 'react-native';
import {clampValue} from '../../../domain/common/clampValue';
import {textScale} from '../../styles/deviceSizing';
import {
  colors,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../styles/tokens';
import {useMaxFontScale} from './FontScaleLimit';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Replaces the variant's font size. The line height keeps its ratio. */
  size?: number;
  ref?: Ref<Text>;
}

/** Enlarged text needs more lines for the same words. A single line stays one, because layouts depend on it. */
function scaleLineCount(lineCount: number, maxFontScale: number): number {
  const fontScale = clampValue(PixelRatio.getFontScale(), 1, maxFontScale);
  return lineCount === 1 ? 1 : Math.floor(lineCount * fontScale);
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  align,
  size,
  numberOfLines,
  style,
  ...textProps
}: TypographyProps) {
  const maxFontScale = useMaxFontScale();
  const variantStyle = textVariants[variant];
  const fontSize = Math.round((size ?? variantStyle.fontSize) * textScale);
  const lineHeight = Math.round(
    (fontSize * variantStyle.lineHeight) / variantStyle.fontSize,
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={
        numberOfLines && scaleLineCount(numberOfLines, maxFontScale)
      }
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
