import { useLocalSearchParams } from "expo-router";
import type { z } from "zod";

/** Returns the route parameter `name`, or undefined when it is missing or does not match `schema`. */
export function useRouteParameter<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  return schema.safeParse(useLocalSearchParams()[name]).data;
}
