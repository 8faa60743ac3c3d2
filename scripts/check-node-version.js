// This script is JavaScript, because the Node.js versions that it rejects cannot run TypeScript.
import { readFileSync } from 'node:fs';

const requiredMajorVersion = parseInt(
  readFileSync(new URL('../.nvmrc', import.meta.url), 'utf8'),
  10,
);

if (parseInt(process.versions.node, 10) < requiredMajorVersion) {
  console.error(
    `Ochava needs Node.js ${requiredMajorVersion} or later, and this is ${process.versions.node}; upgrade it, then run npm ci`,
  );
  process.exit(1);
}
