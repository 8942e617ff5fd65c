/** SVG geometry of the bowl mark, shared by the app and by `npm run assets`. */
export const bowlMark = {
  viewBox: "0 0 96 96",
  bodyPath:
    "M17 47H79Q82 47 81.8 50C80.6 68 66.5 80 48 80S15.4 68 14.2 50Q14 47 17 47Z",
  waveWidth: 3.6,
  waves: [
    { path: "M36.5 36Q48 26.5 59.5 36", opacity: 0.9 },
    { path: "M26 27Q48 8 70 27", opacity: 0.45 },
  ],
} as const;
