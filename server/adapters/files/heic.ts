import libheif from 'libheif-js/wasm-bundle.js';
import {UnusableFile} from './unusableFile';

/** Gives back the memory of the last photo. Its pixels are used where they lie, since a copy would double the memory. */
let releaseLast = (): void => {};

/** The main picture as upright RGB. The pixels are valid until the next call. */
export async function decodeHeic(file: Buffer): Promise<{pixels: Uint8Array; width: number; height: number}> {
  releaseLast();
  const reader = new libheif.HeifDecoder();
  const pictures = reader.decode(file);
  const main = pictures.find(picture => picture.is_primary());
  const {heif_colorspace: spaces, heif_chroma: layouts} = libheif;
  const decoded =
    main &&
    (await libheif.heif_js_decode_image2(main.handle, spaces.heif_colorspace_RGB, layouts.heif_chroma_interleaved_RGB));
  for (const {handle} of pictures) libheif.heif_image_handle_release(handle);
  libheif.heif_context_free(reader.decoder);
  releaseLast = () => decoded?.image && libheif.heif_image_release(decoded.image);

  const [channel] = decoded?.channels ?? [];
  if (!channel) throw new UnusableFile('file_unreadable');
  const {width, height, stride, data} = channel;
  const rowBytes = width * 3;
  // libheif pads its rows, and sharp wants them without gaps.
  for (let row = 1; row < height; row++) data.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);
  return {pixels: data.subarray(0, rowBytes * height), width, height};
}
