import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import type { Term } from "@/content/terms";
import { Touchable } from "@/ui/Touchable";

interface TermButtonProps extends ComponentProps<typeof Touchable> {
  term: Term;
  /** The sheet's date, which selects the year of the term's date range. */
  date: string;
}

/** A word on the sheet that opens its term card. */
export function TermButton({ term, date, ...props }: TermButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityHint="読みと意味をひらきます"
      onPress={() => router.navigate({ pathname: "/term/[id]", params: { id: term.id, date } })}
      {...props}
    />
  );
}
