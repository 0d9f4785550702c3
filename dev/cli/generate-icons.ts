// Renders the app icons into assets/images. Run with `npx tsx dev/cli/generate-icons.ts`.
import path from "node:path";
import sharp from "sharp";
import { palettes } from "@/constants/theme";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/images");
const CANVAS_SIZE = 1024;

// The mark, in canvas coordinates: a page with a folded corner, two text lines and a signature.
const PAGE_PATH =
  "M330 192 H566 V342 a58 58 0 0 0 58 58 H768 V758 a74 74 0 0 1 -74 74 H330 " +
  "a74 74 0 0 1 -74 -74 V266 a74 74 0 0 1 74 -74 Z";
const FOLD_PATH = "M598 198 L762 368 H626 a28 28 0 0 1 -28 -28 Z";
const TEXT_LINES_PATH = "M344 304 H478 M344 384 H438";
const SIGNATURE_PATH =
  "M344 706 C420 672 506 580 500 520 C496 478 446 482 430 544 C414 606 418 716 468 716 " +
  "C516 716 532 630 562 630 C588 630 572 706 606 706 C634 706 654 680 682 668";

interface IconSpecification {
  fileName: string;
  color: string;
  /** Omitted for a transparent background. */
  backgroundColor?: string;
  /** The mark's size relative to the paths above. */
  scale: number;
}

// Android masks an adaptive icon to a circle of 61% of the canvas; the mark's diagonal fits in it.
const ADAPTIVE_SCALE = 0.64;

const ICONS: IconSpecification[] = [
  {
    fileName: "icon.png",
    color: palettes.light.page,
    backgroundColor: palettes.light.ink,
    scale: 1.04,
  },
  { fileName: "adaptive-icon.png", color: palettes.light.page, scale: ADAPTIVE_SCALE },
  { fileName: "adaptive-icon-monochrome.png", color: palettes.light.white, scale: ADAPTIVE_SCALE },
  { fileName: "splash-icon-light.png", color: palettes.light.ink, scale: 1 },
  { fileName: "splash-icon-dark.png", color: palettes.dark.ink, scale: 1 },
];

function createIconSvg({ color, backgroundColor = "none", scale }: IconSpecification): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
      <mask id="strokes">
        <rect width="100%" height="100%" fill="white" />
        <path d="${TEXT_LINES_PATH} ${SIGNATURE_PATH}" fill="none" stroke="black"
          stroke-width="34" stroke-linecap="round" stroke-linejoin="round" />
      </mask>
      <rect width="100%" height="100%" fill="${backgroundColor}" />
      <g transform="translate(${offset} ${offset}) scale(${scale})">
        <path d="${PAGE_PATH} ${FOLD_PATH}" fill="${color}" mask="url(#strokes)" />
      </g>
    </svg>`;
}

async function writeIcon(icon: IconSpecification): Promise<void> {
  const image = sharp(Buffer.from(createIconSvg(icon)));
  // The App Store rejects an app icon that has an alpha channel.
  if (icon.backgroundColor) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
}

void Promise.all(ICONS.map(writeIcon));
