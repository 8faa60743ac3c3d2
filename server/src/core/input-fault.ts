export interface InputFault {
  readonly fileName: string;
  /** The 1-based line number in the file. */
  readonly lineNumber?: number;
  readonly field?: string;
  readonly value?: unknown;
  /** Completes the sentence that `field` and `value` begin, such as `is not HH:MM:SS`. */
  readonly problem: string;
}

const MAX_VALUE_LENGTH = 80;

/** Returns a message such as `stop_times.txt line 812: arrival_time "8.30" is not HH:MM:SS`. */
export function formatInputFault({
  fileName,
  lineNumber,
  field,
  value,
  problem,
}: InputFault): string {
  const location = lineNumber === undefined ? fileName : `${fileName} line ${lineNumber}`;
  const valueText = value === undefined ? '' : JSON.stringify(value).slice(0, MAX_VALUE_LENGTH);
  return `${location}: ${[field, valueText, problem].filter(Boolean).join(' ')}`;
}
