import type { ReactElement } from "react";

import type { PaletteColor } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

import { Typography } from "./typography";

interface AnnouncedTextProps {
  text: string;
  color?: PaletteColor;
}

/** A message that VoiceOver reads as soon as it appears. */
export function AnnouncedText({
  text,
  color = "bowl",
}: AnnouncedTextProps): ReactElement {
  useAnnouncement(text);
  return (
    <Typography role="alert" color={color}>
      {text}
    </Typography>
  );
}
