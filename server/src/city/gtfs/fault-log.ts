import { formatInputFault, type InputFault } from '../../core/input-fault.ts';
import { CityInputError } from '../city-input-error.ts';

/** A file is unusable if its invalid rows exceed both limits. */
const MAX_FAULT_COUNT = 10;
const MAX_FAULT_RATIO = 0.1;
const MAX_EXAMPLES_PER_FILE = 5;

interface FileFaults {
  count: number;
  readonly examples: InputFault[];
}

/** Counts the invalid rows of a feed, and keeps the first few of each file. */
export class FaultLog {
  skippedRowCount = 0;
  readonly #faultsByFile = new Map<string, FileFaults>();

  addSkippedRow(fault: InputFault): void {
    this.skippedRowCount++;
    this.addKeptRow(fault);
  }

  addKeptRow(fault: InputFault): void {
    const faults = this.#faultsByFile.get(fault.fileName) ?? { count: 0, examples: [] };
    this.#faultsByFile.set(fault.fileName, faults);
    faults.count++;
    if (faults.examples.length < MAX_EXAMPLES_PER_FILE) faults.examples.push(fault);
  }

  getFaultCount(fileName: string): number {
    return this.#faultsByFile.get(fileName)?.count ?? 0;
  }

  /** Throws the file's first fault if `faultCount` of `totalCount` items is more than a few. */
  assertUsable(
    fileName: string,
    {
      faultCount,
      totalCount,
      unit,
    }: { faultCount: number; totalCount: number; unit: 'rows' | 'trips' },
  ): void {
    const fault = this.#faultsByFile.get(fileName)?.examples[0];
    const isOverLimit = faultCount > Math.max(MAX_FAULT_COUNT, totalCount * MAX_FAULT_RATIO);
    if (fault && faultCount > 0 && (isOverLimit || faultCount >= totalCount)) {
      const problem = `${fault.problem} (${faultCount} of ${totalCount} ${unit} are invalid, so the feed is refused)`;
      throw new CityInputError({ ...fault, problem });
    }
  }

  listWarnings(): string[] {
    return [...this.#faultsByFile].flatMap(([fileName, { count, examples }]) => [
      ...examples.map(formatInputFault),
      ...(count > examples.length
        ? [`${fileName}: ${count - examples.length} more invalid rows`]
        : []),
    ]);
  }
}
