import { createHash, verify, X509Certificate } from "node:crypto";
import { ContentInfo, id_messageDigest, SignedData } from "@peculiar/asn1-cms";
import { AsnConvert, AsnSerializer } from "@peculiar/asn1-schema";
import { Set as AsnSet } from "asn1js";

/** Checks a PDF's signature with Node's cryptography, which the app does not use. */
export function inspectSeal(bytes) {
  const byteRange = bytes.toString("latin1").match(/\/ByteRange \[0 (\d+) (\d+) (\d+)\]/);
  const [headLength, tailOffset, tailLength] = byteRange.slice(1).map(Number);
  const contents = Buffer.from(bytes.toString("latin1", headLength + 1, tailOffset - 1), "hex");
  const cmsLength = 4 + contents.readUInt16BE(2);
  const { content } = AsnConvert.parse(contents.subarray(0, cmsLength), ContentInfo);
  const { certificates, signerInfos } = AsnConvert.parse(content, SignedData);
  const [{ signedAttrs, signature }] = signerInfos;

  const certificate = new X509Certificate(
    Buffer.from(AsnConvert.serialize(certificates[0].certificate)),
  );
  const digest = createHash("sha256")
    .update(bytes.subarray(0, headLength))
    .update(bytes.subarray(tailOffset))
    .digest();
  const digestAttribute = signedAttrs.find((attribute) => attribute.attrType === id_messageDigest);
  const attributeSet = new AsnSet({ value: signedAttrs.map((item) => AsnSerializer.toASN(item)) });
  const signedBytes = Buffer.from(attributeSet.toBER());

  return {
    certificate,
    coversWholeFile: tailOffset + tailLength === bytes.length,
    hasMatchingDigest: Buffer.from(digestAttribute.attrValues[0]).subarray(2).equals(digest),
    hasValidSignature: verify(
      "sha256",
      signedBytes,
      certificate.publicKey,
      Buffer.from(signature.buffer),
    ),
  };
}
