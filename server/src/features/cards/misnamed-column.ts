import { normalizeColumnName } from '../../core/csv/csv-header.ts';
import { uploadedCardSchema } from './uploaded-card.ts';

const CARD_FIELDS = uploadedCardSchema.keyof().options;
const BLOCKED_VALUE_PATTERN = /^\s*(blocked|bloquead[ao])\s*$/i;
const BLOCKED_FLAG_PATTERN = /^(is)?(blocked|bloquead[ao])$/;

/**
 * Returns the card field that an unknown column or JSON key appears to hold. Ignoring such a column
 * would, for example, store a blocked card as active.
 */
export function findIntendedField(name: string, value: unknown): string | undefined {
  const normalizedName = normalizeColumnName(name);
  const isStatus =
    BLOCKED_FLAG_PATTERN.test(normalizedName) ||
    (typeof value === 'string' && BLOCKED_VALUE_PATTERN.test(value));
  return isStatus
    ? 'status'
    : CARD_FIELDS.find((field) => normalizeColumnName(field) === normalizedName);
}

export function formatMisnamedProblem(intendedField: string): string {
  const values = intendedField === 'status' ? ', with the values active and blocked' : '';
  return `is not read but appears to hold the card's ${intendedField}; name it ${intendedField}${values}`;
}
