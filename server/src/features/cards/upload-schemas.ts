import type { SwaggerTransform } from '@fastify/swagger';
import { z } from 'zod';

import { transformRouteSchema } from '../../core/openapi.ts';
import { uploadedCardSchema } from './uploaded-card.ts';

const MAX_JSON_CARD_COUNT = 10_000;

const EXAMPLE_CARD = {
  number: '0000000000000001',
  idNumber: '00000001',
  balance: 12.5,
  balanceAt: '2026-01-31T18:30:00Z',
  status: 'active',
};
const EXAMPLE_CSV = `${Object.keys(EXAMPLE_CARD).join()}\n${Object.values(EXAMPLE_CARD).join()}\n`;

/**
 * Runs before item validation, because zod would otherwise report every item of an oversized array.
 */
function checkCardCount(cards: unknown, context: z.RefinementCtx): unknown {
  if (Array.isArray(cards) && cards.length > MAX_JSON_CARD_COUNT) {
    context.addIssue(`must have at most ${MAX_JSON_CARD_COUNT} items; send more as text/csv`);
  }
  return cards;
}

export const jsonUploadSchema = z.object({
  cards: z.preprocess(checkCardCount, z.array(uploadedCardSchema.loose())),
});

export const csvFormatSchema = z.object({
  dateOrder: z
    .enum(['day-first', 'month-first'])
    .optional()
    .describe('For CSV dates such as 01/02/2026'),
  decimalMark: z.enum(['point', 'comma']).optional().describe('For CSV amounts such as 1.234'),
});

export const documentJsonAndCsvBodies: SwaggerTransform = (route) => {
  const { schema, url } = transformRouteSchema(route);
  const content = {
    'application/json': { schema: { allOf: [schema.body], examples: [{ cards: [EXAMPLE_CARD] }] } },
    'text/csv': { schema: { type: 'string', examples: [EXAMPLE_CSV] } },
  };
  return { url, schema: { ...schema, body: { content } } };
};
