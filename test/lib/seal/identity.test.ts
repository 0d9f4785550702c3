import { X509Certificate } from "node:crypto";
import { getSealIdentity } from "@/lib/seal/identity";
import { createTestDevice } from "../../support/services";

let device;

beforeEach(() => {
  device = createTestDevice();
});

test("the certificate is self-signed with a P-256 key", async () => {
  const certificate = new X509Certificate((await getSealIdentity(device)).certificate);

  expect(certificate.publicKey.asymmetricKeyDetails.namedCurve).toBe("prime256v1");
  expect(certificate.verify(certificate.publicKey)).toBe(true);
});

test("concurrent first uses share one key", async () => {
  const [first, second] = await Promise.all([getSealIdentity(device), getSealIdentity(device)]);

  expect(second.fingerprint).toBe(first.fingerprint);
});

test.each([
  ["lost", (secrets) => secrets.removeItem("sealIdentity")],
  ["corrupt", (secrets) => secrets.setItem("sealIdentity", "{")],
])("a %s key is replaced", async (_name, damageKey) => {
  const original = await getSealIdentity(device);
  await damageKey(device.secrets);

  expect((await getSealIdentity(device)).fingerprint).not.toBe(original.fingerprint);
});
