declare module '*.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare module '*.gz' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

// The package's `exports` map omits its type declarations.
declare module 'tesseract-wasm' {
  export const createOCREngine: typeof import('../node_modules/tesseract-wasm/dist').createOCREngine;
}
