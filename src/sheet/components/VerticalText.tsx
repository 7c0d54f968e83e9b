import type { ReactElement } from "react";
import { View } from "react-native";
import { Text, type TextProps } from "@/ui/Text";

/** In vertical writing a small kana sits at the top right of its cell, and not at the bottom left. */
const SMALL_KANA = /[ぁぃぅぇぉっゃゅょ]/;
const SMALL_KANA_OFFSET = [{ translateX: 1.5 }, { translateY: -2 }];

/** The smallest line height at which a phone does not clip this typeface's kana and kanji. */
const LINE_HEIGHT_RATIO = 1.2;

interface VerticalTextProps extends TextProps {
  text: string;
  /** Overlaps neighboring lines by this many points, to set a long text tighter than its line height. */
  overlap?: number;
}

/** Stacks the characters of `text`, since React Native has no vertical writing mode. The parent labels it. */
export function VerticalText({ text, overlap = 0, ...textProps }: VerticalTextProps): ReactElement {
  return (
    <View>
      {[...text].map((character, index) => (
        <Text
          key={index}
          lineHeightRatio={LINE_HEIGHT_RATIO}
          isCentered
          style={[{ marginBottom: -overlap }, SMALL_KANA.test(character) && { transform: SMALL_KANA_OFFSET }]}
          {...textProps}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}
