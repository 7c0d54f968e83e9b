import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { useFontScale } from "./FontScaleContext";
import { colors, fonts } from "./theme";

const VARIANTS = {
  caption: { fontFamily: fonts.regular, size: 12, lineHeightRatio: 1.5 },
  label: { fontFamily: fonts.regular, size: 13, lineHeightRatio: 1.5 },
  body: { fontFamily: fonts.regular, size: 15, lineHeightRatio: 1.7 },
  strong: { fontFamily: fonts.bold, size: 15, lineHeightRatio: 1.5 },
  heading: { fontFamily: fonts.bold, size: 20, lineHeightRatio: 1.45 },
  title: { fontFamily: fonts.bold, size: 32, lineHeightRatio: 1.45 },
  handwriting: { fontFamily: fonts.handwriting, size: 16, lineHeightRatio: 1.5 },
} as const;

/** Large type grows less than body text, as it does in the system's own text styles. */
const DISPLAY_TYPE = { minSize: 20, maxScale: 1.4 };

interface TypeOptions {
  variant?: keyof typeof VARIANTS;
  color?: string;
  size?: number;
  lineHeightRatio?: number;
  /** Caps the system text size for text in a box of fixed size. */
  maxScale?: number;
}

/** Resolves a type variant at the system text size. Layouts read the same scale from `useFontScale`. */
export function useTextStyle({
  variant = "body",
  color = colors.text,
  ...overrides
}: TypeOptions): TextStyle {
  const size = overrides.size ?? VARIANTS[variant].size;
  const defaultMaxScale = size >= DISPLAY_TYPE.minSize ? DISPLAY_TYPE.maxScale : undefined;
  const fontSize = size * useFontScale(overrides.maxScale ?? defaultMaxScale);
  return {
    color,
    fontSize,
    fontFamily: VARIANTS[variant].fontFamily,
    lineHeight: Math.ceil(fontSize * (overrides.lineHeightRatio ?? VARIANTS[variant].lineHeightRatio)),

    includeFontPadding: false,
  };
}

export type TextProps = NativeTextProps & TypeOptions & { isCentered?: boolean };

export function Text({
  variant,
  color,
  size,
  lineHeightRatio,
  maxScale,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = useTextStyle({ variant, color, size, lineHeightRatio, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      style={[textStyle, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
