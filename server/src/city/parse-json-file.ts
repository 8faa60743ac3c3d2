import { isUtf8 } from 'node:buffer';

import { CityInputError } from './city-input-error.ts';

export function parseJsonFile(fileName: string, content: Uint8Array): unknown {
  if (!isUtf8(content)) {
    throw new CityInputError({ fileName, problem: 'is not UTF-8 text; save it as UTF-8' });
  }
  try {
    return JSON.parse(new TextDecoder().decode(content));
  } catch (cause) {
    throw new CityInputError({ fileName, problem: `is not JSON (${String(cause)})` }, { cause });
  }
}
