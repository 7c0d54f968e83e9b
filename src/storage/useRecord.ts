import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useSnapshot } from "valtio";
import type { RecordLocator } from "./records";
import { loadRecords, type CachedRecord } from "./store";
import { useStore } from "./StoreContext";

export type RecordState<Value> = CachedRecord<Value> | { status: "loading"; value?: undefined };

export function isUnreadable({ status }: RecordState<unknown>): boolean {
  return status === "failed" || status === "invalid";
}

/** Subscribes to a record without reading it from storage. */
export function useCachedRecord<Value>({ key }: RecordLocator<Value>): RecordState<Value> {
  const records = useSnapshot(useStore().records);
  return (records[key] as CachedRecord<Value> | undefined) ?? { status: "loading" };
}

/** Subscribes to a record, and reads it whenever the screen gains focus until a read has succeeded. */
export function useRecord<Value>(locator: RecordLocator<Value>): RecordState<Value> {
  const store = useStore();
  const { key, schema } = locator;
  useFocusEffect(useCallback(() => void loadRecords(store, [{ key, schema }]), [store, key, schema]));
  return useCachedRecord(locator);
}
