import { useEffect, useState } from "react";
import { subscribeToTodayRequests } from "@/ui/navigation";

/** The date that the moon has been turned to, or null. Returning to Today from anywhere resets it. */
export function useScrubbedDate(): [string | null, (date: string | null) => void] {
  const [scrubbedDate, setScrubbedDate] = useState<string | null>(null);
  useEffect(() => subscribeToTodayRequests(() => setScrubbedDate(null)), []);
  return [scrubbedDate, setScrubbedDate];
}
