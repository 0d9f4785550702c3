function getBox([scaleX, , , scaleY, x, y]) {
  return { x, y: Math.min(y, y + scaleY), width: Math.abs(scaleX), height: Math.abs(scaleY) };
}

/** Replays the page's transformations to find where, and how large, each image is drawn. */
async function readImages(pdfjs, page) {
  const { OPS, Util } = pdfjs;
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  const savedMatrices = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) savedMatrices.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd)
      matrix = savedMatrices.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands);
    if (operator === OPS.paintFormXObjectBegin && operands[0])
      matrix = Util.transform(matrix, operands[0]);
    if (operator === OPS.paintImageXObject) {
      const [, pixelWidth, pixelHeight] = operands;
      const box = getBox(matrix);
      images.push({ ...box, pixelWidth, pixelHeight, dpi: (pixelWidth / box.width) * 72 });
    }
  }
  return images;
}

async function readPage(pdfjs, document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const rawText = items.map((item) => item.str + (item.hasEOL ? " " : "")).join("");
  return {
    width: viewport.width,
    height: viewport.height,
    text: rawText.replace(/\s+/g, " "),
    /** Positions are in points from the bottom left corner. */
    textItems: items
      .filter((item) => item.str.trim() !== "")
      .map(({ str, transform, width, height }) => ({
        text: str,
        x: transform[4],
        y: transform[5],
        width,
        height,
      })),
    images: await readImages(pdfjs, page),
    /** Renders the page and returns the RGB value at fractions of `box`, from its top left. */
    async readColor(box, x, y) {
      const { canvas, context } = document.canvasFactory.create(viewport.width, viewport.height);
      await page.render({ canvas, viewport }).promise;
      const top = viewport.height - box.y - box.height;
      return [
        ...context
          .getImageData(box.x + x * box.width, top + y * box.height, 1, 1)
          .data.subarray(0, 3),
      ];
    },
  };
}

async function readBookmarks(document, items) {
  const bookmarks = [];
  for (const item of items ?? []) {
    bookmarks.push({
      title: item.title,
      pageNumber: (await document.getPageIndex(item.dest[0])) + 1,
    });
    bookmarks.push(...(await readBookmarks(document, item.items)));
  }
  return bookmarks;
}

/** Reads a PDF with pdf.js, which shares no code with the library that writes it. */
export async function readPdf(bytes) {
  const pdfjs = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const document = await pdfjs.getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    pages.push(await readPage(pdfjs, document, pageNumber));
  }
  return {
    bytes: Buffer.from(bytes),
    pages,
    text: pages.map((page) => page.text).join(" "),
    /** Every image between the cover and the signature. */
    figures: pages
      .slice(1)
      .flatMap((page) => page.images.map((image) => ({ ...image, page })))
      .slice(0, -1),
    info: (await document.getMetadata()).info,
    bookmarks: await readBookmarks(document, await document.getOutline()),
  };
}
