import {
  Attribute,
  CertificateChoices,
  CertificateSet,
  CMSVersion,
  ContentInfo,
  DigestAlgorithmIdentifier,
  DigestAlgorithmIdentifiers,
  EncapsulatedContentInfo,
  id_contentType,
  id_data,
  id_messageDigest,
  id_signedData,
  IssuerAndSerialNumber,
  SignedData,
  SignerIdentifier,
  SignerInfo,
  SignerInfos,
} from "@peculiar/asn1-cms";
import { ecdsaWithSHA256 } from "@peculiar/asn1-ecc";
import { ESSCertIDv2, id_aa_signingCertificateV2, SigningCertificateV2 } from "@peculiar/asn1-ess";
import { AsnConvert, AsnSerializer, OctetString } from "@peculiar/asn1-schema";
import { Certificate } from "@peculiar/asn1-x509";
import { Set as AsnSet, ObjectIdentifier } from "asn1js";
import type { CryptoProvider } from "@/lib/device/crypto";
import { signMessage } from "./ecdsa";
import type { SealIdentity } from "./identity";

const SHA256_OID = "2.16.840.1.101.3.4.2.1";

function createAttribute(attrType: string, value: object): Attribute {
  return new Attribute({ attrType, attrValues: [AsnConvert.serialize(value)] });
}

/** PAdES forbids a signing-time attribute; the time is the PDF signature's `/M` entry. */
function createSignedAttributes(documentDigest: Uint8Array, certificateDigest: Uint8Array) {
  const certificateId = new ESSCertIDv2({ certHash: new OctetString(certificateDigest) });
  // DER sorts a set by encoding, which for these three attributes is this order.
  return [
    createAttribute(id_contentType, new ObjectIdentifier({ value: id_data })),
    createAttribute(id_messageDigest, new OctetString(documentDigest)),
    createAttribute(
      id_aa_signingCertificateV2,
      new SigningCertificateV2({ certs: [certificateId] }),
    ),
  ];
}

/** Returns a DER-encoded detached CAdES signature for the SHA-256 `documentDigest`. */
export async function createCmsSignature(
  crypto: CryptoProvider,
  identity: SealIdentity,
  documentDigest: Uint8Array,
): Promise<Uint8Array> {
  const certificate = AsnConvert.parse(identity.certificate, Certificate);
  const { issuer, serialNumber } = certificate.tbsCertificate;
  const digestAlgorithm = new DigestAlgorithmIdentifier({ algorithm: SHA256_OID });
  const certificateDigest = await crypto.computeSha256(identity.certificate);
  const signedAttrs = createSignedAttributes(documentDigest, certificateDigest);
  const attributeSet = new AsnSet({ value: signedAttrs.map((item) => AsnSerializer.toASN(item)) });

  const signerInfo = new SignerInfo({
    version: CMSVersion.v1,
    sid: new SignerIdentifier({
      issuerAndSerialNumber: new IssuerAndSerialNumber({ issuer, serialNumber }),
    }),
    digestAlgorithm,
    signedAttrs,
    signatureAlgorithm: ecdsaWithSHA256,
    signature: new OctetString(signMessage(attributeSet.toBER(), identity.secretKey)),
  });
  const signedData = new SignedData({
    version: CMSVersion.v1,
    digestAlgorithms: new DigestAlgorithmIdentifiers([digestAlgorithm]),
    encapContentInfo: new EncapsulatedContentInfo({ eContentType: id_data }),
    certificates: new CertificateSet([new CertificateChoices({ certificate })]),
    signerInfos: new SignerInfos([signerInfo]),
  });
  const content = AsnConvert.serialize(signedData);
  return new Uint8Array(
    AsnConvert.serialize(new ContentInfo({ contentType: id_signedData, content })),
  );
}
