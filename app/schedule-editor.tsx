import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { PillButton } from "@/components/atoms/pill-button";
import { TitleBar } from "@/components/molecules/title-bar";
import { ScheduleForm } from "@/components/organisms/schedule-form";
import { useServices } from "@/contexts/services-context";
import type { RouteProps } from "@/hooks/routes";
import { useActionRunner } from "@/hooks/use-action-runner";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import type { Schedule } from "@/lib/records";
import { createScheduleDraft, validateSchedule } from "@/lib/schedules";
import { selectSchedules } from "@/store/selectors";
import { deleteSchedule, saveSchedule } from "@/store/thunks/lock-changes";

import { Page } from "./page";

/** Creates, edits or deletes one schedule. */
export function ScheduleEditorRoute({
  navigation,
  route,
}: RouteProps<"ScheduleEditor">): ReactElement {
  const dispatch = useStoreDispatch();
  const { clock, createUuid, requestConfirmation, TimePicker } = useServices();
  const schedules = useStoreSelector(selectSchedules);
  const { failure, clearFailure, runAction } = useActionRunner();

  const scheduleId = route.params?.scheduleId;
  const isNew = scheduleId === undefined;
  const [initialDraft] = useState(
    () =>
      schedules.find(({ id }) => id === scheduleId) ??
      createScheduleDraft(createUuid(), clock.getWallMs()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isCommitted, setIsCommitted] = useState(false);
  const errors = validateSchedule(draft);
  const hasUnsavedChanges =
    !isCommitted && JSON.stringify(draft) !== JSON.stringify(initialDraft);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // A Timer opened above the editor returns to the draft instead of Home.
    if (!navigation.isFocused())
      return navigation.popTo("ScheduleEditor", route.params);
    const isConfirmed = await requestConfirmation({
      title: "Discard your changes?",
      message: "This schedule has not been saved.",
      confirmLabel: "Discard",
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Navigates after the render that disables usePreventRemove.
  useEffect(() => {
    if (isCommitted) navigation.goBack();
  }, [isCommitted, navigation]);

  function updateDraft(changes: Partial<Schedule>): void {
    clearFailure();
    setDraft((current) => ({ ...current, ...changes }));
  }

  async function submitDraft(): Promise<void> {
    setWasSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    await dispatch(saveSchedule(draft));
    setIsCommitted(true);
  }

  async function commitDeletion(): Promise<void> {
    await dispatch(deleteSchedule(draft.id));
    setIsCommitted(true);
  }

  function confirmDeletion(): void {
    void runAction(commitDeletion, {
      title: `Delete “${initialDraft.name}”?`,
      message: "Your apps will no longer lock on this schedule.",
      confirmLabel: "Delete",
    });
  }

  return (
    <Page
      header={
        <TitleBar
          title={isNew ? "New schedule" : "Edit schedule"}
          onBack={navigation.goBack}
        />
      }
      failure={failure}
      footer={
        <>
          <PillButton label="Save" onPress={() => runAction(submitDraft)} />
          {!isNew && (
            <PillButton
              variant="plain"
              label="Delete"
              onPress={confirmDeletion}
            />
          )}
        </>
      }
    >
      <ScheduleForm
        draft={draft}
        errors={wasSubmitted ? errors : {}}
        TimePicker={TimePicker}
        onChange={updateDraft}
      />
    </Page>
  );
}
