/** Design tokens. LOOK.md describes how they are used. */

export const palette = {
  recessed: "#0E0E12",
  base: "#121216",
  card: "#1E1E23",
  raised: "#2A2A31",
  text: "#F7F7FA",
  muted: "#A6A6B0",
  onAction: "#0D1533",
  action: "#7C9BFF",
  locked: "#B4C4FF",
  lockedDim: "#6677BA",
  open: "#9FDDB8",
  bowl: "#E6C188",
  inactive: "#6E6E7A",
  translucent: "#FFFFFF14",
  openTranslucent: "#9FDDB81A",
  scrim: "#08080CB3",
} as const;

export type PaletteColor = keyof typeof palette;

export const gradients = {
  action: ["#C2CFFF", palette.action],
  sit: ["#0B0C14", "#1D2142"],
} as const;

export const gaps = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { row: 16, card: 24, pill: 999 } as const;

export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
} as const;

export const MIN_TARGET_SIZE = 44;

/** Axis labels have fixed positions and would overlap at a larger scale. */
export const MAX_AXIS_FONT_SCALE = 1.4;

/** Dynamic Type enlarges text up to this size. Larger variants keep their own size. */
export const MAX_SCALED_FONT_SIZE = 56;
