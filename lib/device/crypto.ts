export interface CryptoProvider {
  /** Hashes natively: a JavaScript implementation takes seconds per photo on Hermes. */
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}
