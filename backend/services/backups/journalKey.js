import { createCipheriv, createDecipheriv, createHmac, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const IV_BYTES = 12;

/**
 * The journal is copied off the machine, so it holds addresses and typed text only hashed or
 * encrypted, under a key that stays in the database. A migration creates that key. A store without
 * migrations has none, and has no backups either.
 */
export const loadJournalKey = async (db) => {
  const [{ id, secret } = { secret: "" }] = await db.find("journalKeys", {});
  const computeHmac = (text) => createHmac("sha256", secret).update(text).digest();
  const cipherKey = computeHmac("cipher key");

  return {
    id,
    hash: (text) => computeHmac(text).toString("hex").slice(0, 32),
    encrypt: (text) => {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, cipherKey, iv);
      const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
      return [iv, ciphertext, cipher.getAuthTag()].map((bytes) => bytes.toString("base64"));
    },
    decrypt: (encrypted) => {
      const [iv, ciphertext, tag] = encrypted.map((text) => Buffer.from(text, "base64"));
      const decipher = createDecipheriv(CIPHER, cipherKey, iv).setAuthTag(tag);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
    },
  };
};
