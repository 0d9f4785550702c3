import type { Size } from "@/lib/device/images";

function scaleSize(size: Size, scale: number): Size {
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the largest size with the aspect ratio of `size` that fits into `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Returns whole pixels with the aspect ratio of `size` and the given `longSide`. */
export function getPixelSize(size: Size, longSide: number): Size {
  const { width, height } = scaleSize(size, longSide / getLongSide(size));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

export function getLongSide(size: Size): number {
  return Math.max(size.width, size.height);
}
