import type { ReactElement } from "react";

import { IconButton } from "@/components/atoms/icon-button";
import { PillButton } from "@/components/atoms/pill-button";
import { Toggle } from "@/components/atoms/toggle";
import { CenteredMessage } from "@/components/molecules/centered-message";
import { ControlRow } from "@/components/molecules/control-row";
import { Notice } from "@/components/molecules/notice";
import { TitleBar } from "@/components/molecules/title-bar";
import type { RouteProps } from "@/hooks/routes";
import { useActionRunner } from "@/hooks/use-action-runner";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { describeSchedule } from "@/lib/format-time";
import type { Schedule } from "@/lib/records";
import { selectClock, selectSchedules } from "@/store/selectors";
import { setScheduleEnabled } from "@/store/thunks/lock-changes";

import { Page } from "./page";

function ScheduleRow({
  schedule,
  onPress,
}: {
  schedule: Schedule;
  onPress(): void;
}): ReactElement {
  const dispatch = useStoreDispatch();
  const { uses24HourClock } = useStoreSelector(selectClock);
  const { failure, runAction } = useActionRunner();
  return (
    <>
      <ControlRow
        title={schedule.name}
        subtitle={describeSchedule(schedule, uses24HourClock)}
        onPress={onPress}
      >
        <Toggle
          label={schedule.name}
          isOn={schedule.enabled}
          onChange={(enabled) =>
            runAction(() => dispatch(setScheduleEnabled(schedule.id, enabled)))
          }
        />
      </ControlRow>
      {failure && <Notice {...failure} />}
    </>
  );
}

/** The list of schedules. */
export function SchedulesRoute({
  navigation,
}: RouteProps<"Schedules">): ReactElement {
  const schedules = useStoreSelector(selectSchedules);
  const isEmpty = schedules.length === 0;

  function openNewSchedule(): void {
    navigation.navigate("ScheduleEditor");
  }

  return (
    <Page
      header={
        <TitleBar
          title="Schedules"
          onBack={navigation.goBack}
          trailingButton={
            <IconButton
              icon="plus"
              label="New schedule"
              color="locked"
              onPress={openNewSchedule}
            />
          }
        />
      }
      footer={
        isEmpty && (
          <PillButton label="Add a schedule" onPress={openNewSchedule} />
        )
      }
    >
      {isEmpty && (
        <CenteredMessage
          title="No schedule — apps stay unlocked."
          body="Pick the days and hours when you want a pause before your apps."
        />
      )}
      {schedules.map((schedule) => (
        <ScheduleRow
          key={schedule.id}
          schedule={schedule}
          onPress={() =>
            navigation.navigate("ScheduleEditor", { scheduleId: schedule.id })
          }
        />
      ))}
    </Page>
  );
}
