import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';

import { memoizeOne } from 'memoize-one';

/** A serialized value in shared memory: sending it to a worker thread copies only `id`. */
export interface SharedValue {
  readonly id: string;
  readonly bytes: Uint8Array;
}

/** The encoder serializes again only when it receives another object. */
export function createValueEncoder(): (value: unknown) => SharedValue {
  return memoizeOne((value: unknown) => {
    const serialized = serialize(value);
    const bytes = new Uint8Array(new SharedArrayBuffer(serialized.length));
    bytes.set(serialized);
    return { id: randomUUID(), bytes };
  });
}

/** The decoder returns the same object until it receives another `id`. */
export function createValueDecoder<Value>(): (shared: SharedValue) => Value {
  return memoizeOne(
    ({ bytes }: SharedValue): Value => deserialize(bytes),
    ([left], [right]) => left.id === right.id,
  );
}
