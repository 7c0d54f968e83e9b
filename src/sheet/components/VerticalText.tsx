import type { ReactElement } from "react";
import { View } from "react-native";
import { Text, type TextProps } from "@/ui/Text";

/** In vertical writing a small kana sits at the top right of its cell, and not at the bottom left. */
const SMALL_KANA = /[ぁぃぅぇぉっゃゅょ]/;
const SMALL_KANA_OFFSET = [{ translateX: 1.5 }, { translateY: -2 }];

/** Stacks the characters of `text`, since React Native has no vertical writing mode. The parent labels it. */
export function VerticalText({ text, ...textProps }: { text: string } & TextProps): ReactElement {
  return (
    <View>
      {[...text].map((character, index) => (
        <Text
          key={index}
          lineHeightRatio={1.2}
          isCentered
          style={SMALL_KANA.test(character) && { transform: SMALL_KANA_OFFSET }}
          {...textProps}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}
