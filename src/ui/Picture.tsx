import { Image, type ImageStyle } from "expo-image";
import type { ReactElement } from "react";
import type { StyleProp } from "react-native";
import type { PictureAsset } from "@/content/pictures";

interface PictureProps {
  picture: PictureAsset;
  style: StyleProp<ImageStyle>;
  /** Set inside a control that has its own label. */
  isDecorative?: boolean;
}

/** Without a transition or a recycling key, expo-image keeps the old picture until the new one is decoded. */
export function Picture({ picture, style, isDecorative = false }: PictureProps): ReactElement {
  return (
    <Image
      source={picture.source}
      style={style}
      contentFit="cover"
      cachePolicy="memory"
      accessible={!isDecorative}
      accessibilityLabel={isDecorative ? "" : picture.description}
    />
  );
}
