import { createFieldError } from '../../core/http-error.ts';
import { findIntendedField, formatMisnamedProblem } from './misnamed-column.ts';
import { type CardBatch, type CardFields, uploadedCardSchema } from './uploaded-card.ts';

/** `cards` are validated, and still have their unknown keys. */
export function readCardJson(cards: readonly CardFields[]): CardBatch {
  const ignoredKeys = new Set<string>();
  for (const [index, card] of cards.entries()) {
    for (const [key, value] of Object.entries(card)) {
      if (Object.hasOwn(uploadedCardSchema.shape, key)) continue;
      const intendedField = findIntendedField(key, value);
      if (intendedField && !(intendedField in card)) {
        throw createFieldError(`cards.${index}.${key}`, formatMisnamedProblem(intendedField));
      }
      ignoredKeys.add(key);
    }
  }
  return {
    cards: cards.map((card, position) => ({ ...card, position })),
    ignoredColumns: [...ignoredKeys],
  };
}
