import { getClaimFile } from "@/lib/claims/claim-file";
import { saveSketch } from "@/lib/drawing/sketch-commands";
import {
  deleteAttachment,
  moveAttachment,
  updateAttachment,
} from "@/lib/media/attachment-commands";
import { labelAttachments } from "@/lib/media/attachment-kinds";
import { addAttachment, addClaim, addSketch, SAMPLE_DRAWING } from "../../support/builders";
import { createPdf } from "../../support/pdf-files";
import { createMemoryServices, readFileTree } from "../../support/services";

let services;
let claimId;
let photo;

beforeEach(async () => {
  services = createMemoryServices();
  claimId = await addClaim(services);
  photo = await addAttachment(services, claimId);
});

test("moving a photo earlier skips the documents in between", async () => {
  await addAttachment(services, claimId, await createPdf());
  const secondPhoto = await addAttachment(services, claimId);

  await moveAttachment(services, secondPhoto.id, "earlier");

  const { attachments } = getClaimFile(services.repository.getTables(), claimId);
  expect(labelAttachments(attachments, "photos").map((item) => item.attachment.id)).toEqual([
    secondPhoto.id,
    photo.id,
  ]);
});

test("a caption of 301 characters is refused", async () => {
  await expect(updateAttachment(services, photo.id, { caption: "x".repeat(301) })).rejects.toThrow(
    "at most 300",
  );
});

test("a PDF cannot become a photo", async () => {
  const pdf = await addAttachment(services, claimId, await createPdf());

  await expect(updateAttachment(services, pdf.id, { kind: "photo" })).rejects.toThrow(
    "cannot have the category",
  );
});

test("a sketch keeps its strokes and background when the photo is deleted", async () => {
  const sketch = await addSketch(services, claimId, photo);

  await deleteAttachment(services, photo.id);

  expect(services.repository.getTables().sketches).toEqual([
    { ...sketch, backgroundAttachmentId: null },
  ]);
  expect(await services.files.getFileSize(`data/${sketch.backgroundFileUri}`)).toBe(
    photo.sizeBytes,
  );
});

test("the deleted photo's file goes with the last sketch that uses it", async () => {
  const sketch = await addSketch(services, claimId, photo);
  await deleteAttachment(services, photo.id);

  await deleteAttachment(services, sketch.attachmentId);

  expect(readFileTree(services, "data/media")).toEqual({});
});

test("saving a sketch again replaces its PNG", async () => {
  const sketch = await addSketch(services, claimId);
  const previous = services.repository.getTables().attachments[1];

  await saveSketch(services, null, {
    claimId,
    sketchId: sketch.id,
    drawing: SAMPLE_DRAWING,
    background: {},
  });

  expect(Object.keys(readFileTree(services, "data/media"))).toHaveLength(2);
  expect(await services.files.getFileSize(`data/${previous.fileUri}`)).toBeNull();
});
