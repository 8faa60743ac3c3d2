import { createRequiredContext } from '../required-context';
import type { Formatters } from './formatters';

export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');
