import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

declare const sealedValue: unique symbol;

/** An encrypted column. Plain text cannot be assigned to it. */
export type Sealed<Value> = string & {readonly [sealedValue]: Value};
export type Opened<Column> = Column extends Sealed<infer Value> ? Value : Column extends null ? null : never;

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const KEY_BYTES = 32;

let unusedNonces = Buffer.alloc(0);

/** Asking the system for one costs as much as the encryption, so they are drawn many at a time. */
function newNonce(): Buffer {
  if (unusedNonces.length === 0) unusedNonces = randomBytes(100 * NONCE_BYTES);
  const nonce = unusedNonces.subarray(0, NONCE_BYTES);
  unusedNonces = unusedNonces.subarray(NONCE_BYTES);
  return nonce;
}

/** `place` is authenticated, so a ciphertext that is moved to another row or field does not open. */
export function encrypt(key: Buffer, place: string, plain: Buffer): Buffer {
  const nonce = newNonce();
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(place));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function decrypt(key: Buffer, place: string, sealed: Buffer): Buffer {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {authTagLength: TAG_BYTES})
    .setAAD(Buffer.from(place))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}

export function sealField<Value>(key: Buffer, rowId: string, field: string, value: Value): Sealed<Value> {
  return encrypt(key, `${rowId}/${field}`, Buffer.from(JSON.stringify(value))).toString('base64') as Sealed<Value>;
}

export function openField<Row extends {id: string}, Field extends keyof Row & string>(
  key: Buffer,
  row: Row,
  field: Field,
): Opened<Row[Field]> {
  const sealed = row[field] as string | null;
  const json = sealed === null ? 'null' : decrypt(key, `${row.id}/${field}`, Buffer.from(sealed, 'base64')).toString();
  return JSON.parse(json) as Opened<Row[Field]>;
}
