import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import { useTextStyle, type TextProps } from "@/ui/Text";

type SystemTextProps = Pick<TextProps, "size" | "color" | "role" | "selectable" | "style" | "children">;

/** Text in the system font, because the app's font subsets do not cover the licence data. */
export function SystemText({ size, color, style, ...props }: SystemTextProps): ReactElement {
  const { fontFamily, ...textStyle } = useTextStyle({ size, color, lineHeightRatio: 1.5 });
  return <NativeText allowFontScaling={false} style={[textStyle, style]} {...props} />;
}
