import { isTypedArray } from 'node:util/types';

function copyToSharedMemory<Items extends NodeJS.TypedArray>(array: Items): Items {
  const buffer = new SharedArrayBuffer(array.byteLength);
  new Uint8Array(buffer).set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength));
  return Reflect.construct(array.constructor, [buffer]);
}

/** Backs `data` or its top-level typed arrays with shared memory, so that workers receive them without a copy. */
export function shareArrays<Data>(data: Data): Data {
  if (isTypedArray(data)) return copyToSharedMemory(data);
  const sharedEntries = Object.entries(data ?? {}).flatMap(([key, value]) =>
    isTypedArray(value) ? [[key, copyToSharedMemory(value)]] : [],
  );
  return sharedEntries.length > 0 ? { ...data, ...Object.fromEntries(sharedEntries) } : data;
}
