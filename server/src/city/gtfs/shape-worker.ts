import { parentPort, workerData } from 'node:worker_threads';

import { CityInputError } from '../city-input-error.ts';
import { FaultLog } from './fault-log.ts';
import { openGtfsArchive } from './gtfs-archive.ts';
import { readShapes } from './read-shapes.ts';
import type { ShapeResult } from './shape-task.ts';

async function importShapes(archivePath: string): Promise<ShapeResult> {
  try {
    using archive = await openGtfsArchive(archivePath);
    const faultLog = new FaultLog();
    const shapes = await readShapes({ archive, faultLog });
    return { shapes, skippedRowCount: faultLog.skippedRowCount, warnings: faultLog.listWarnings() };
  } catch (error) {
    if (error instanceof CityInputError) return { fault: error.fault };
    throw error;
  }
}

parentPort?.postMessage(await importShapes(workerData));
