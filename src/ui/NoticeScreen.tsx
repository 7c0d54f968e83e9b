import type { ComponentProps, ReactElement } from "react";
import { Button } from "./Button";
import { returnToToday } from "./navigation";
import { Notice } from "./Notice";
import { Screen } from "./Screen";

/** A screen for a link that leads nowhere, with the way back to Today. */
export function NoticeScreen(props: Omit<ComponentProps<typeof Notice>, "children">): ReactElement {
  return (
    <Screen>
      <Notice {...props}>
        <Button label="きょうに戻る" onPress={returnToToday} />
      </Notice>
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <NoticeScreen title="ページが見つかりません" message={"リンクが古いか、\nまちがっているようです。"} />
  );
}

export function InvalidDateScreen(): ReactElement {
  return (
    <NoticeScreen
      title="この日付はひらけません"
      message={"1900年1月1日から\n2100年12月31日までをひらけます。"}
    />
  );
}
