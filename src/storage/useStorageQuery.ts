import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { KeyValueStorage } from "@/services/types";
import { useStore } from "./StoreContext";

type QueryState<Data> = { status: "loading" } | { status: "failed" } | { status: "loaded"; data: Data };

export type QueryResult<Data> = QueryState<Data> & { retry: () => void };

/** Runs `query` whenever the screen gains focus. `query` must keep its identity between renders. */
export function useStorageQuery<Data>(query: (storage: KeyValueStorage) => Promise<Data>): QueryResult<Data> {
  const { storage } = useStore();
  const [state, setState] = useState<QueryState<Data>>({ status: "loading" });

  const runQuery = useCallback(() => {
    query(storage).then(
      (data) => setState({ status: "loaded", data }),
      () => setState({ status: "failed" }),
    );
  }, [query, storage]);
  useFocusEffect(runQuery);

  function retry(): void {
    setState({ status: "loading" });
    runQuery();
  }
  return { ...state, retry };
}
