import { useEffect } from "react";

import { useServices } from "@/contexts/services-context";

/** Has VoiceOver read `text` on mount and whenever it changes. */
export function useAnnouncement(text: string): void {
  const { announceText } = useServices();
  useEffect(() => {
    announceText(text);
  }, [announceText, text]);
}
