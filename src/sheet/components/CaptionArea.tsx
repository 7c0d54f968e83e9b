import type { ComponentProps, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/ui/Button";
import { shadows } from "@/ui/theme";
import { PAD_MARGIN, useSheetScales } from "../sheetLayout";

/** Holds the diary line and one row, so that the paper has the same size on every screen of the app. */
const MIN_HEIGHT = { regular: 84, compact: 76 };
/** Beyond this share of the screen, long lines in large text scroll. */
const MAX_HEIGHT_RATIO = 0.28;

export type CaptionAction = Pick<ComponentProps<typeof Button>, "label" | "icon" | "onPress">;

interface CaptionAreaProps {
  /** A button shown in place of the captions. They keep their height, so that the pad does not move. */
  action?: CaptionAction;
  children?: ReactNode;
}

/** What lies on the sea under the pad. It is outside the pad's scroll view, and so visible on every screen. */
export function CaptionArea({ action, children }: CaptionAreaProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const minHeight = useSheetScales().isCompact ? MIN_HEIGHT.compact : MIN_HEIGHT.regular;
  return (
    <View style={{ minHeight }}>
      <View aria-hidden={action !== undefined} style={action && styles.hidden}>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight }}
          contentContainerStyle={styles.captions}
        >
          {children}
        </ScrollView>
      </View>
      {action && (
        <View style={styles.action}>
          <Button appearance="outlined" style={styles.button} {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { paddingHorizontal: PAD_MARGIN + 8 },
  hidden: { opacity: 0, pointerEvents: "none" },
  action: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: PAD_MARGIN,
  },
  button: { maxWidth: "100%", borderWidth: 0, boxShadow: shadows.small },
});
