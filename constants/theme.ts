import type { ClaimStatus } from "@/shared/claim";

const light = {
  page: "#ECEAE4",
  card: "#F5F4F0",
  surface: "#FFFFFF",
  inset: "#E2E0DA",
  raised: "#D8D6CF",
  line: "#C8C6BE",
  outline: "#81807A",
  ink: "#111111",
  "on-ink": "#FFFFFF",
  secondary: "#525252",
  red: "#BF2121",
  "red-tint": "#F2D9D5",
  amber: "#965204",
  "amber-tint": "#F1E3D1",
  blue: "#225AD7",
  "blue-tint": "#D9E1EF",
  green: "#107334",
  "green-tint": "#D7E9DA",
  grey: "#525252",
  "grey-tint": "#E2E0DA",
  scrim: "rgba(0, 0, 0, 0.5)",
  black: "#111111",
  white: "#FFFFFF",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
/** A colour that has a matching `-tint` background. */
export type Tone = "red" | "amber" | "blue" | "green" | "grey";

const dark: Palette = {
  page: "#141311",
  card: "#1E1D1A",
  surface: "#252420",
  inset: "#2E2C28",
  raised: "#3A3833",
  line: "#45433D",
  outline: "#8A887F",
  ink: "#F2F0EA",
  "on-ink": "#111111",
  secondary: "#BDBAB1",
  red: "#FF958C",
  "red-tint": "#46221F",
  amber: "#F0B35F",
  "amber-tint": "#402F16",
  blue: "#9AB9FF",
  "blue-tint": "#202E4D",
  green: "#74D193",
  "green-tint": "#1B3725",
  grey: "#BDBAB1",
  "grey-tint": "#3A3833",
  scrim: "rgba(0, 0, 0, 0.7)",
  black: light.black,
  white: light.white,
};

export const palettes = { light, dark };

export const statusTones: Record<ClaimStatus, Tone> = {
  open: "red",
  in_progress: "amber",
  reported: "blue",
  settled: "green",
  closed: "grey",
};

export const fontFamilies = {
  regular: "Outfit_400Regular",
  medium: "Outfit_500Medium",
  semibold: "Outfit_600SemiBold",
  bold: "Outfit_700Bold",
};

/** Each entry is [font size, line height]. */
export const fontSizes = {
  caption: ["12px", "16px"],
  label: ["13px", "18px"],
  body: ["15px", "21px"],
  input: ["16px", "22px"],
  title: ["17px", "22px"],
  heading: ["20px", "26px"],
  display: ["32px", "38px"],
};

export const sketchColors = {
  Red: "#DC2626",
  Yellow: "#FACC15",
  Green: "#16A34A",
  Blue: "#2563EB",
  Black: light.black,
  White: light.white,
};
export const eraserTrailColor = "rgba(129, 128, 122, 0.4)";

export const cardShadow = "0px 2px 6px rgba(0, 0, 0, 0.08)";
export const toastShadow = "0px 4px 16px rgba(0, 0, 0, 0.25)";

export const radii = {
  badge: "8px",
  tab: "10px",
  control: "12px",
  card: "14px",
  section: "16px",
  dialog: "20px",
  sheet: "24px",
  full: "9999px",
};
