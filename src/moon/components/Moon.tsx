import { useId, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient } from "react-native-svg";
import { renderStops } from "@/ui/Gradient";
import { colors } from "@/ui/theme";
import { createMoonShadowPath, MARE_SOFT_EDGE, MARIA, MOON_VIEW_BOX } from "../moonGeometry";

/** The maria are not visible on a smaller disc. */
const MIN_DETAILED_SIZE = 28;

/** The fully lit disc, for use inside an SVG with the moon's view box. */
export function MoonSurface(): ReactElement {
  const id = useId();
  const { scale, stops } = MARE_SOFT_EDGE;
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          {renderStops(stops.map(([offset, opacity]) => [offset, colors.moonMaria, opacity]))}
        </RadialGradient>
      </Defs>
      <Circle r={0.99} fill={colors.moonLit} />
      {MARIA.map(({ x, y, radiusX, radiusY }, index) => (
        <Ellipse key={index} cx={x} cy={y} rx={radiusX * scale} ry={radiusY * scale} fill={`url(#${id})`} />
      ))}
    </>
  );
}

interface MoonProps {
  phaseAngle: number;
  size: number;
  /** The outline keeps a new moon visible on a dark background, and a full moon on a light one. */
  outlineColor?: string;
}

export function Moon({ phaseAngle, size, outlineColor = colors.moonUnlit }: MoonProps): ReactElement {
  const outlineWidth = 1.5 / size;
  return (
    <View>
      <Svg width={size} height={size} viewBox={MOON_VIEW_BOX}>
        {size < MIN_DETAILED_SIZE ? <Circle r={0.99} fill={colors.moonLit} /> : <MoonSurface />}
        <Path d={createMoonShadowPath(phaseAngle)} fill={colors.moonUnlit} />
        <Circle r={1 - outlineWidth / 2} fill="none" stroke={outlineColor} strokeWidth={outlineWidth} />
      </Svg>
    </View>
  );
}
