/** The part of libheif's WebAssembly build that we use. */
declare module 'libheif-js/wasm-bundle.js' {
  interface Channel {
    width: number;
    height: number;
    stride: number;
    data: Uint8Array;
  }
  const libheif: {
    HeifDecoder: new () => {decoder: unknown; decode(file: Uint8Array): {handle: unknown; is_primary(): boolean}[]};
    heif_colorspace: {heif_colorspace_RGB: unknown};
    heif_chroma: {heif_chroma_interleaved_RGB: unknown};
    heif_js_decode_image2(
      handle: unknown,
      colorspace: unknown,
      chroma: unknown,
    ): Promise<{image?: unknown; channels?: Channel[]}>;
    heif_image_release(image: unknown): void;
    heif_image_handle_release(handle: unknown): void;
    heif_context_free(context: unknown): void;
  };
  export default libheif;
}
