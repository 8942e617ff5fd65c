import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BowlIcon } from "@/components/atoms/bowl-icon";
import { Typography } from "@/components/atoms/typography";
import { gaps } from "@/constants/theme";

interface CenteredMessageProps {
  title: string;
  body?: string;
  isLarge?: boolean;
  children?: ReactNode;
}

/** The bowl mark above a title and an explanation, centered in the available space. */
export function CenteredMessage({
  title,
  body,
  isLarge,
  children,
}: CenteredMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <BowlIcon />
      <Typography
        role="heading"
        variant={isLarge ? "numeral" : "title"}
        isCentered
      >
        {title}
      </Typography>
      {body !== undefined && (
        <Typography color="muted" isCentered>
          {body}
        </Typography>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: gaps.md,
    padding: gaps.lg,
  },
});
