import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from "@/calendar";

export const SUPPORTED_DATES = Array.from({ length: countDaysBetween(MIN_DATE, MAX_DATE) + 1 }, (_, index) =>
  addDays(MIN_DATE, index),
);
