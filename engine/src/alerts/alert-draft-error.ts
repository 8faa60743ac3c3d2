import type { AlertProblem } from '@ochava/contract';

/** Thrown when a draft violates an alert rule or refers to something that the city does not have. */
export class AlertDraftError extends Error {
  /** The path of the invalid field in the draft, such as `waypoints.1`. */
  readonly field: string;
  readonly reason: AlertProblem;
  readonly problem: string;

  constructor(field: string, reason: AlertProblem, problem: string) {
    super(`${field}: ${problem}`);
    this.name = 'AlertDraftError';
    this.field = field;
    this.reason = reason;
    this.problem = problem;
  }
}
