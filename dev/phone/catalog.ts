import type { IconName } from "@/components/atoms/icon-button";
import type { PickerResult } from "@/lib/screen-time";

export interface SampleApp {
  name: string;
  category: string;
  icon: IconName;
  color: string;
}

export const SAMPLE_APPS: SampleApp[] = [
  { name: "Feed", category: "Social", icon: "image", color: "#C2508F" },
  { name: "Clips", category: "Entertainment", icon: "play", color: "#7A5AD8" },
  {
    name: "Chatter",
    category: "Social",
    icon: "message-circle",
    color: "#2F82D0",
  },
  { name: "Headlines", category: "News", icon: "file-text", color: "#CC7429" },
  { name: "Maps", category: "Travel", icon: "map", color: "#2E9668" },
];

export const APP_NAMES = SAMPLE_APPS.map(({ name }) => name);
export const CATEGORY_NAMES = [
  ...new Set(SAMPLE_APPS.map(({ category }) => category)),
];
export const DOMAIN_NAMES = ["scroll.example", "videos.example"];

export function createPickerResult(names: string[]): PickerResult {
  function countSelected(candidates: string[]): number {
    return candidates.filter((name) => names.includes(name)).length;
  }
  return {
    selectionData: JSON.stringify(names),
    appCount: countSelected(APP_NAMES),
    categoryCount: countSelected(CATEGORY_NAMES),
    domainCount: countSelected(DOMAIN_NAMES),
  };
}
