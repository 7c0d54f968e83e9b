import { useEffect, useState } from "react";
import { useToday } from "@/services/TodayContext";
import { subscribeToTodayRequests } from "@/ui/navigation";

/**
 * The date that the moon of the top sheet has been turned to, or null while it shows its own `sheetDate`.
 * A new day, a tear and returning to Today from another screen each reset it.
 */
export function useScrubbedDate(sheetDate: string): [string | null, (date: string | null) => void] {
  const today = useToday();
  const [scrub, setScrub] = useState<{ date: string | null; sheetDate: string; today: string } | null>(null);
  useEffect(() => subscribeToTodayRequests(() => setScrub(null)), []);

  const isCurrent = scrub?.sheetDate === sheetDate && scrub.today === today && scrub.date !== sheetDate;
  return [isCurrent ? scrub.date : null, (date) => setScrub({ date, sheetDate, today })];
}
