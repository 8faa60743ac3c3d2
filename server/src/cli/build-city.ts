import { parseArgs } from 'node:util';

import { buildCity } from '../city/build-city.ts';
import { OperatorError, runCommand } from '../core/operator-error.ts';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [cityDirectory, outputDirectory] = positionals;
  if (!cityDirectory || !outputDirectory || positionals.length > 2) {
    throw new OperatorError('Usage: npm run build:city -- <city_directory> <output_directory>');
  }

  const { warnings } = await buildCity({ cityDirectory, outputDirectory, onProgress: console.log });

  for (const warning of warnings) console.log(`Warning: ${warning}`);
  const peakMegabytes = Math.round(process.resourceUsage().maxRSS / 1000);
  console.log(
    `Built ${outputDirectory} in ${process.uptime().toFixed(1)} s (peak memory ${peakMegabytes} MB)`,
  );
});
