import type { ReactElement } from "react";

import { PillButton } from "@/components/atoms/pill-button";
import { WrappingRow } from "@/components/atoms/wrapping-row";
import { CenteredMessage } from "@/components/molecules/centered-message";
import { FigureCard } from "@/components/molecules/figure-card";
import { StreakCard } from "@/components/molecules/streak-card";
import { TitleBar } from "@/components/molecules/title-bar";
import { MinutesChart } from "@/components/organisms/minutes-chart";
import type { RouteProps } from "@/hooks/routes";
import { useStoreSelector } from "@/hooks/use-store";
import { formatCount, pluralizeNoun } from "@/lib/format-quantity";
import { selectInsights } from "@/store/selectors";

import { Page } from "./page";

/** The streaks, the 14-day chart and the totals. */
export function InsightsRoute({
  navigation,
}: RouteProps<"Insights">): ReactElement {
  const insights = useStoreSelector(selectInsights);
  const header = <TitleBar title="Insights" onBack={navigation.goBack} />;

  if (insights.totalSits === 0) {
    return (
      <Page
        header={header}
        footer={
          <PillButton
            label="Sit"
            onPress={() =>
              navigation.navigate("Timer", { purpose: "practice" })
            }
          />
        }
      >
        <CenteredMessage
          title="Your first sit will appear here."
          body="A minute is enough."
        />
      </Page>
    );
  }
  return (
    <Page header={header}>
      <WrappingRow>
        <StreakCard insights={insights} isLarge />
        <FigureCard
          label="Longest"
          value={insights.longestStreak}
          caption={pluralizeNoun(insights.longestStreak, "day")}
          accessibilityLabel={`Longest streak: ${formatCount(insights.longestStreak, "day")}`}
        />
      </WrappingRow>
      <MinutesChart days={insights.chartDays} />
      <WrappingRow>
        <FigureCard label="Total sits" value={insights.totalSits} />
        <FigureCard label="Total minutes" value={insights.totalMinutes} />
      </WrappingRow>
    </Page>
  );
}
