import { createRequiredContext } from "./createRequiredContext";

/** The current date in Japan. It is always within the supported range. */
export const [TodayContext, useToday] = createRequiredContext<string>("TodayContext");
