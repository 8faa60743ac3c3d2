import { readdirSync } from 'node:fs';

/** Maps the name of each subdirectory to the names of the siblings that it may import. */
export type DependencyTable = Readonly<Record<string, readonly string[]>>;

/** An option of `import/no-restricted-paths`: files in `target` may not import from `from`. */
export interface ImportZone {
  readonly target: string | readonly string[];
  readonly from: string | readonly string[];
  /** Paths relative to `from` that remain importable. */
  readonly except?: readonly string[];
  readonly message?: string;
}

export function listSubdirectoryNames(directoryUrl: URL): string[] {
  return readdirSync(directoryUrl, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Returns the table in which each of `names` may import the names before it. */
export function createLayerTable(names: readonly string[]): DependencyTable {
  return Object.fromEntries(names.map((name, index) => [name, names.slice(0, index)]));
}

/** Throws if `table` has a cycle, or lacks a row for a dependency or for one of `requiredNames`. */
export function validateDependencyTable(
  table: DependencyTable,
  requiredNames: readonly string[],
): void {
  function visitRow(name: string, ancestorNames: readonly string[]): void {
    const pathNames = [...ancestorNames, name];
    if (ancestorNames.includes(name))
      throw new Error(`The dependency table has the cycle ${pathNames.join(' → ')}.`);

    const dependencyNames = table[name];
    if (!dependencyNames) throw new Error(`The dependency table has no row for "${name}".`);
    for (const dependencyName of dependencyNames) visitRow(dependencyName, pathNames);
  }

  for (const name of [...requiredNames, ...Object.keys(table)]) visitRow(name, []);
}

/** Returns the zones that restrict each subdirectory of `directory` to its row of `table`. */
export function createDependencyZones(directory: string, table: DependencyTable): ImportZone[] {
  return Object.entries(table).map(([name, dependencyNames]) => ({
    target: `${directory}/${name}`,
    from: directory,
    except: [name, ...dependencyNames].map((allowedName) => `./${allowedName}`),
    message: `The dependencies of "${name}" are [${dependencyNames.join(', ')}]; see scripts/lint/import-zones.ts.`,
  }));
}
