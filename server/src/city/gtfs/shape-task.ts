import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { InputFault } from '../../core/input-fault.ts';
import type { GtfsArchive } from './gtfs-archive.ts';
import { type PackedShape, SHAPES_FILE_NAME } from './read-shapes.ts';

interface ShapeImport {
  readonly shapes: ReadonlyMap<string, PackedShape>;
  readonly skippedRowCount: number;
  readonly warnings: readonly string[];
}

/** An error loses its class between threads, so a refusal is sent as its `fault`. */
export type ShapeResult = ShapeImport | { readonly fault: InputFault };

interface ShapeTask extends AsyncDisposable {
  readonly result: Promise<ShapeResult>;
}

/** Reads `shapes.txt`, which can be as large as the stop times, on a second thread. */
export function startShapeTask(archive: GtfsArchive, archivePath: string): ShapeTask {
  const worker = archive.hasFile(SHAPES_FILE_NAME)
    ? new Worker(new URL('shape-worker.ts', import.meta.url), { workerData: archivePath })
    : undefined;
  return {
    result: worker
      ? once(worker, 'message').then(([result]) => result)
      : Promise.resolve({ shapes: new Map(), skippedRowCount: 0, warnings: [] }),
    async [Symbol.asyncDispose]() {
      await worker?.terminate();
    },
  };
}
