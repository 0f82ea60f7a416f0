/** More arguments than this would overflow the stack. */
const BYTES_AT_ONCE = 8192;

export function toBase64(bytes: ArrayBuffer): string {
  const all = new Uint8Array(bytes);
  let text = '';
  for (let first = 0; first < all.length; first += BYTES_AT_ONCE)
    text += String.fromCharCode(...all.subarray(first, first + BYTES_AT_ONCE));
  return btoa(text);
}

export function fromBase64(base64: string): ArrayBuffer {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index)).buffer;
}

/** For an `Image`. Unlike a file or a URL, it leaves nothing in a cache on disk. */
export const jpegUri = (bytes: ArrayBuffer): string => `data:image/jpeg;base64,${toBase64(bytes)}`;
