import { expect } from "@playwright/test";
import { PRINT_ENDPOINT } from "@/dev/server/endpoints";
import { claimTest as test, createPhotoUploads } from "./fixtures";
import { createReport, readSharedPdf, readStoredFiles } from "./flows";

test("signing requires a reporter name", async ({ app }) => {
  await app.tapButton("Create Report");

  await app.tapButton("Sign");

  await expect(app.getText("Enter the name of the person who signs.")).toBeVisible();
});

test("a stray dot is not a signature", async ({ app }) => {
  await app.openSignaturePad();
  await app.drawStroke("Signature pad", [[0.5, 0.5]]);

  await app.tapButton("Confirm");

  await expect(app.getText("Please sign")).toBeVisible();
});

test("turning the device keeps the signature's proportions", async ({ app, page }) => {
  await app.openSignaturePad();
  await app.drawSignature();
  const getStrokeBox = () => app.getImage("Signature pad").locator("path").boundingBox();
  const portrait = await getStrokeBox();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await getStrokeBox()).width).toBeGreaterThan(portrait.width * 1.5);
  const landscape = await getStrokeBox();
  expect(landscape.width / landscape.height).toBeCloseTo(portrait.width / portrait.height, 1);
});

test("unticked items stay out of the report", async ({ app }) => {
  await app.addFiles("Choose photo", await createPhotoUploads(3));
  await app.waitForMediaCount(3);
  await app.addParty("Injured party", { Name: "Jonas Berg" });
  await app.addNote("Private remark");
  await app.signReport();
  await app.tapButton("None of the photos");
  for (const name of ["Photo 2", /Jonas Berg/, /Private remark/])
    await app.getCheckbox(name).click();

  await app.generatePdf();

  const pdf = await readSharedPdf(app);
  expect(pdf.figures).toHaveLength(1);
  expect(pdf.text).not.toMatch(/Jonas|Private/);
});

test("the size warning appears only above 100 images", async ({ app }) => {
  await app.addFiles("Choose photo", await createPhotoUploads(101, 40, 30));
  await app.waitForMediaCount(101);
  await app.tapButton("Create Report");
  await expect(app.getText("the file may be large")).toBeVisible();

  await app.getCheckbox("Photo 1").click();

  await expect(app.getText("the file may be large")).toBeHidden();
});

test("a double tap makes one report", async ({ app }) => {
  await app.signReport();

  await app.getButton("Generate PDF").evaluate((button) => [button.click(), button.click()]);
  await app.getImage("PDF page 1").waitFor();
  await app.tapButton("Back");

  await expect(app.getButton(/^Report \d/)).toHaveCount(1);
});

test("leaving the builder after signing asks first", async ({ app }) => {
  await app.signReport();

  await app.tapButton("Back");

  await expect(app.getText("Discard changes?")).toBeVisible();
});

test("cancelling a print that hangs keeps the signature and stores nothing", async ({
  app,
  context,
}) => {
  await context.route(`**${PRINT_ENDPOINT}`, () => {});
  await app.signReport();
  await app.tapButton("Generate PDF");
  await expect(app.getText("Laying out the pages")).toBeVisible();

  await app.tapButton("Cancel");

  await expect(app.getImage("Your signature")).toBeVisible();
  expect(await readStoredFiles(app, /\.pdf$/)).toEqual({});
});

test("after a full disk, the same signature works for another try", async ({ app }) => {
  await app.signReport();
  await app.setSimulation({ storage: "full" });
  await app.tapButton("Generate PDF");
  await expect(app.getText("storage is full")).toBeVisible();
  await app.setSimulation({ storage: "available" });

  await app.generatePdf();

  expect((await readSharedPdf(app)).text).toContain("Report 1");
});

test.describe("with a report", () => {
  test.beforeEach(({ app }) => createReport(app));

  test("the preview offers to set an open claim to reported", async ({ app }) => {
    await app.tapButton("Set to reported");
    await app.tapButton("Back");

    await expect(app.getButton("Status: Reported")).toBeVisible();
    await expect(app.getText("Outdated")).toBeHidden();
  });

  test("a later note marks the report as outdated", async ({ app }) => {
    await app.tapButton("Back");

    await app.addNote("More damage found");
    await app.openTab("Overview");

    await expect(app.getButton(/^Report 1 Outdated .* 2 pages · \d+ kB/)).toBeVisible();
  });

  test("the next report takes four taps and a new signature", async ({ app }) => {
    await app.tapButton("Back");

    await app.tapButton("Create Report");
    await expect(app.getButton("Generate PDF")).toBeDisabled();
    await app.tapButton("Sign");
    await app.drawSignature();
    await app.tapButton("Confirm");
    await app.generatePdf();

    expect((await readSharedPdf(app)).text).toMatch(/Report 2.*Maya Lindqvist/);
  });

  test("deleting the report removes its files", async ({ app }) => {
    await app.tapButton("Delete report");
    await app.tapButton("Delete");

    await expect(app.getButton("Edit claim")).toBeVisible();
    expect(await readStoredFiles(app, /^(data\/media|cache)/)).toEqual({});
  });

  test("Settings shows the fingerprint that the report prints", async ({ app }) => {
    const [, fingerprint] = (await readSharedPdf(app)).text.match(/fingerprint ([0-9A-F ]{29})/);

    await app.launchApp();
    await app.tapButton("Settings");

    await expect(app.getText(fingerprint)).toBeVisible();
  });
});
