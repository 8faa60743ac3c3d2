import compressedModel from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import { createOCREngine } from 'tesseract-wasm';

// tesseract-wasm documents this file as an asset to copy, and leaves it out of its `exports` map.
import wasmBinary from '../node_modules/tesseract-wasm/dist/tesseract-core.wasm';

const SINGLE_LINE_SEGMENTATION_MODE = '7';

interface LineText {
  /** The recognized text, without spaces. */
  readonly text: string;
  /** The lowest confidence of any word, from 0 to 1. */
  readonly confidence: number;
}

export type LineReader = (lineImage: ImageData) => LineText;

/** Starts Tesseract, and returns a function that reads one line of dark text on white. */
export async function createLineReader(): Promise<LineReader> {
  const modelStream = new Blob([compressedModel])
    .stream()
    .pipeThrough(new DecompressionStream('gzip'));
  const engine = await createOCREngine({ wasmBinary });
  engine.loadModel(await new Response(modelStream).arrayBuffer());

  return (lineImage) => {
    engine.loadImage(lineImage);
    // `loadImage` resets the mode.
    engine.setVariable('tessedit_pageseg_mode', SINGLE_LINE_SEGMENTATION_MODE);
    const words = engine.getTextBoxes('word');
    engine.clearImage();
    return {
      text: words.map((word) => word.text).join(''),
      confidence: Math.min(1, ...words.map((word) => word.confidence)),
    };
  };
}
