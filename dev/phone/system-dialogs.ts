import type { PickerResult } from "@/lib/screen-time";

import { createPickerResult } from "./catalog";
import { type SystemPrompt, updateScreen } from "./phone-state";

export async function showPrompt(
  prompt: Omit<SystemPrompt, "onAnswer">,
): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((onAnswer) =>
    updateScreen({ prompt: { ...prompt, onAnswer } }),
  );
  updateScreen({ prompt: null });
  return isConfirmed;
}

export function showPermissionPrompt(
  title: string,
  message: string,
): Promise<boolean> {
  return showPrompt({
    title,
    message,
    cancelLabel: "Don't Allow",
    confirmLabel: "Allow",
  });
}

export async function showPicker(
  selectionData: string | null,
): Promise<PickerResult | null> {
  const initialNames: string[] = JSON.parse(selectionData ?? "[]");
  const names = await new Promise<string[] | null>((onFinish) =>
    updateScreen({ picker: { initialNames, onFinish } }),
  );
  updateScreen({ picker: null });
  return names && createPickerResult(names);
}
