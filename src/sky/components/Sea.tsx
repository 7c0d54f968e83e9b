import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path } from "react-native-svg";
import { renderStops } from "@/ui/Gradient";
import { colors } from "@/ui/theme";
import { createGlitterPath, createRipplesPath, getGlitter, SEA_SIZE } from "../seaGlitter";
import type { SkyState } from "../skyState";

export function Sea({ sky, height }: { sky: SkyState; height: number }): ReactElement {
  const id = useId();
  const glitter = getGlitter(sky);
  const lightColor = sky.period === "day" ? colors.paper : colors.moonLit;
  return (
    <View style={[styles.sea, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SEA_SIZE.width} ${SEA_SIZE.height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {renderStops([
              [0, lightColor],
              [1, lightColor, 0.12],
            ])}
          </LinearGradient>
        </Defs>
        <Path d={createRipplesPath()} fill={colors.textOnDarkSecondary} fillOpacity={0.36} />
        {glitter && (
          <Path
            testID={`${glitter.source}-glitter`}
            d={createGlitterPath(glitter)}
            fill={`url(#${id})`}
            opacity={glitter.intensity}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ sea: { pointerEvents: "none" } });
