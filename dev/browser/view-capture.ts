import reportFonts from "@/assets/fonts/report-fonts.json";
import { fontFamilies } from "@/constants/theme";
import type { FileSystem } from "@/lib/device/files";
import type { NativeViews } from "@/lib/device/views";
import { fitSize } from "@/lib/media/image-size";
import { loadSvgImage, renderToBytes } from "./images";

// An SVG that is loaded as an image cannot use the page's fonts.
const FONT_STYLE = `<style>@font-face {
  font-family: ${fontFamilies.semibold};
  src: url(data:font/ttf;base64,${reportFonts.semibold});
}</style>`;

function rasterizeSvg(svg: SVGSVGElement): Promise<HTMLImageElement> {
  const copy = document.importNode(svg, true);
  copy.insertAdjacentHTML("afterbegin", FONT_STYLE);
  return loadSvgImage(new XMLSerializer().serializeToString(copy));
}

/** Captures what a drawing canvas holds: a background colour, `contain` images and SVG layers. */
export function createViewCapture(files: FileSystem): NativeViews["captureView"] {
  return async (view, pixelSize, targetPath) => {
    if (!(view instanceof HTMLElement)) throw new Error("view is not a mounted DOM element");
    const layers = await Promise.all([...view.querySelectorAll("svg")].map(rasterizeSvg));
    const drawContent = (context: OffscreenCanvasRenderingContext2D) => {
      context.fillStyle = getComputedStyle(view).backgroundColor;
      context.fillRect(0, 0, pixelSize.width, pixelSize.height);
      for (const image of view.querySelectorAll("img")) {
        const { width, height } = fitSize(
          { width: image.naturalWidth, height: image.naturalHeight },
          pixelSize,
        );
        context.drawImage(
          image,
          (pixelSize.width - width) / 2,
          (pixelSize.height - height) / 2,
          width,
          height,
        );
      }
      for (const layer of layers) context.drawImage(layer, 0, 0, pixelSize.width, pixelSize.height);
    };
    await files.writeBytes(
      targetPath,
      await renderToBytes(pixelSize, drawContent, { type: "image/png" }),
    );
  };
}
