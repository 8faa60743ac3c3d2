import { hash } from 'node:crypto';
import path from 'node:path';

import { resolveRepositoryPath } from './paths.ts';

export interface DevelopmentCity {
  readonly isDemo: boolean;
  readonly cityDirectory: string;
  readonly buildDirectory: string;
  readonly databaseName: string;
}

/** Keeps the database name within PostgreSQL's limit of 63 bytes. */
const MAX_SLUG_LENGTH = 32;

/** Returns the city in `cityDirectory`, or the demo city. Each has its own build and database. */
export function getDevelopmentCity(cityDirectory?: string): DevelopmentCity {
  const absoluteDirectory = path.resolve(cityDirectory || resolveRepositoryPath('build/demo-city'));
  const cityId = cityDirectory ? createCityId(absoluteDirectory) : 'demo';
  return {
    isDemo: !cityDirectory,
    cityDirectory: absoluteDirectory,
    buildDirectory: resolveRepositoryPath(`build/cities/${cityId}`),
    databaseName: `ochava_dev_${cityId}`,
  };
}

function createCityId(absoluteDirectory: string): string {
  const slug = path.basename(absoluteDirectory).toLowerCase().replace(/\W+/g, '_');
  return `${slug.slice(0, MAX_SLUG_LENGTH)}_${hash('sha256', absoluteDirectory).slice(0, 6)}`;
}
