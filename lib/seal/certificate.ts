import { ECParameters, ecdsaWithSHA256, id_ecPublicKey, id_secp256r1 } from "@peculiar/asn1-ecc";
import { AsnConvert, OctetString } from "@peculiar/asn1-schema";
import {
  AlgorithmIdentifier,
  AttributeTypeAndValue,
  AttributeValue,
  Certificate,
  Extension,
  Extensions,
  id_ce_keyUsage,
  KeyUsage,
  KeyUsageFlags,
  Name,
  RelativeDistinguishedName,
  SubjectPublicKeyInfo,
  TBSCertificate,
  Validity,
  Version,
} from "@peculiar/asn1-x509";
import type { CryptoProvider } from "@/lib/device/crypto";
import { getPublicKey, signMessage } from "./ecdsa";

const COMMON_NAME_OID = "2.5.4.3";
/** Names no person: the certificate identifies an installation, and nobody has verified it. */
const COMMON_NAME = "Claimfolio seal (self-signed)";

// Fixed bounds, so that a wrong device clock cannot put a signature outside the validity period.
// RFC 5280 defines this `notAfter` as "no expiration".
const VALIDITY = {
  notBefore: new Date("2000-01-01T00:00:00Z"),
  notAfter: new Date("9999-12-31T23:59:59Z"),
};

function createSerialNumber(crypto: CryptoProvider): ArrayBuffer {
  // The leading 1 keeps the DER integer positive and minimally encoded.
  return Uint8Array.of(1, ...crypto.getRandomBytes(15)).buffer;
}

function createName(): Name {
  const value = new AttributeValue({ utf8String: COMMON_NAME });
  const attribute = new AttributeTypeAndValue({ type: COMMON_NAME_OID, value });
  return new Name([new RelativeDistinguishedName([attribute])]);
}

function createKeyUsageExtension(): Extension {
  const keyUsage = new KeyUsage(KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation);
  const extnValue = new OctetString(AsnConvert.serialize(keyUsage));
  return new Extension({ extnID: id_ce_keyUsage, critical: true, extnValue });
}

/** Returns a DER-encoded self-signed X.509 certificate for `secretKey`. */
export function createCertificate(crypto: CryptoProvider, secretKey: Uint8Array): Uint8Array {
  const tbsCertificate = new TBSCertificate({
    version: Version.v3,
    serialNumber: createSerialNumber(crypto),
    signature: ecdsaWithSHA256,
    issuer: createName(),
    subject: createName(),
    validity: new Validity(VALIDITY),
    subjectPublicKeyInfo: new SubjectPublicKeyInfo({
      algorithm: new AlgorithmIdentifier({
        algorithm: id_ecPublicKey,
        parameters: AsnConvert.serialize(new ECParameters({ namedCurve: id_secp256r1 })),
      }),
      subjectPublicKey: getPublicKey(secretKey),
    }),
    extensions: new Extensions([createKeyUsageExtension()]),
  });
  const certificate = new Certificate({
    tbsCertificate,
    signatureAlgorithm: ecdsaWithSHA256,
    signatureValue: signMessage(AsnConvert.serialize(tbsCertificate), secretKey),
  });
  return new Uint8Array(AsnConvert.serialize(certificate));
}
