declare module 'fontnik' {
  const fontnik: {
    /** Renders the code points from `start` to `end` as one glyph PBF. */
    range(
      options: { font: Buffer; start: number; end: number },
      callback: (error: Error | null, glyphs: Buffer) => void,
    ): void;
  };
  export default fontnik;
}
