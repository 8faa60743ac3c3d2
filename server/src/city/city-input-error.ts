import { formatInputFault, type InputFault } from '../core/input-fault.ts';
import { OperatorError } from '../core/operator-error.ts';

/** A fault in a file of the city directory. `build:city` prints the message without a stack trace. */
export class CityInputError extends OperatorError {
  override readonly name = 'CityInputError';
  readonly fault: InputFault;

  constructor(fault: InputFault, options?: ErrorOptions) {
    super(formatInputFault(fault), options);
    this.fault = fault;
  }
}

export function createUnreadableFileError(fileName: string, cause: unknown): CityInputError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new CityInputError({ fileName, problem: `cannot be read: ${reason}` }, { cause });
}
