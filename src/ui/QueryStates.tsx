import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { QueryResult } from "@/storage/useStorageQuery";
import { Button } from "./Button";
import { Notice } from "./Notice";

/** Most reads finish sooner than this, and then show no loading state. */
const LOADING_DELAY_MS = 250;

function LoadingNotice(): ReactElement {
  return (
    <Animated.View entering={FadeIn.delay(LOADING_DELAY_MS)} style={styles.fill}>
      <Notice title="読み込んでいます" message="少しだけお待ちください。" />
    </Animated.View>
  );
}

export function ReadFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice title="読み込めませんでした" message={"記録には手を加えていません。\nもう一度お試しください。"}>
      <Button label="もう一度読み込む" onPress={onRetry} />
    </Notice>
  );
}

interface QueryStatesProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Shows the loading or failure state of `query`, and `children` once it has data. */
export function QueryStates<Data>({ query, children }: QueryStatesProps<Data>): ReactElement {
  if (query.status === "loading") return <LoadingNotice />;
  if (query.status === "failed") return <ReadFailureNotice onRetry={query.retry} />;
  return children(query.data);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
