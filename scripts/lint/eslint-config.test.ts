import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { ESLint } from 'eslint';

// `import/no-cycle` would parse the whole import graph of each sample.
const eslint = new ESLint({ ruleFilter: ({ ruleId }) => /restricted|nodejs-modules/.test(ruleId) });

async function listViolatedRules(directory, code, fileName = 'sample.ts') {
  const [{ messages }] = await eslint.lintText(code, { filePath: `${directory}/${fileName}` });
  return messages.map(({ ruleId }) => ruleId);
}

describe('import directions', () => {
  for (const [directory, specifier] of [
    ['contract/src', '@ochava/engine/timetable/timetable.ts'],
    ['engine/src/city', '@ochava/server/application.ts'],
    ['engine/src/city', '../../../src/app-runtime.ts'],
    ['engine/src/city', '../../../dev/fakes/fake-city.ts'],
    ['engine/src/common', '../timetable/timetable.ts'],
    ['engine/src/alerts', '../planning/plan-trip.ts'],
    ['server/src/core', '../features/stops/routes.ts'],
    ['server/src/core', '../city/build-city.ts'],
    ['server/src/city', '../features/stops/routes.ts'],
    ['server/src/features/taxi', '../../city/build-city.ts'],
    ['server/src/features/taxi', '../stops/routes.ts'],
    ['staff/src', '../../dev/seed/test-tokens.ts'],
    ['staff/src', '../../src/app-runtime.ts'],
    ['src/core', '@ochava/server/application.ts'],
    ['src/core', '@/features/alarms/domain/alarm'],
    ['src/features/alarms/data', '@/features/guidance/data/guidance-service'],
    ['src/features/guidance/domain', '@/features/alarms/data/alarm-service'],
    ['src/features/guidance/presentation', '@/features/alarms/presentation/alarms-screen'],
  ]) {
    test(`${directory} may not import ${specifier}`, async () => {
      const violatedRules = await listViolatedRules(directory, `import '${specifier}';`);

      assert.deepEqual(violatedRules, ['import/no-restricted-paths']);
    });
  }

  for (const [directory, specifier] of [
    ['engine/src/common', '@ochava/contract'],
    ['engine/src/planning', '../timetable/timetable.ts'],
    ['server/src/features/taxi', '@ochava/engine/timetable/timetable.ts'],
    ['src/core', '@ochava/engine/timetable/timetable.ts'],
    ['src/features/guidance/data', '@/features/alarms/data/alarm-service'],
  ]) {
    test(`${directory} may import ${specifier}`, async () => {
      assert.deepEqual(await listViolatedRules(directory, `import '${specifier}';`), []);
    });
  }
});

describe('platform APIs', () => {
  for (const [code, expectedRule] of [
    ["import 'node:crypto';", 'import/no-nodejs-modules'],
    ["import 'react';", 'no-restricted-imports'],
    ["import 'fastify';", 'no-restricted-imports'],
    ['fetch(url);', 'no-restricted-globals'],
    ['Buffer.from(text);', 'no-restricted-globals'],
  ]) {
    for (const directory of ['contract/src', 'engine/src/common']) {
      test(`${directory} may not contain ${code}`, async () => {
        assert.deepEqual(await listViolatedRules(directory, code), [expectedRule]);
      });
    }
  }
});

describe('built-ins that Hermes lacks', () => {
  for (const [code, expectedRule] of [
    ['items.toSorted();', 'no-restricted-properties'],
    ['indexes.toReversed();', 'no-restricted-properties'],
    ['indexes.with(0, 1);', 'no-restricted-properties'],
    ['Array.fromAsync(items);', 'no-restricted-properties'],
    ['new Intl.ListFormat();', 'no-restricted-properties'],
    ['new Intl.RelativeTimeFormat();', 'no-restricted-properties'],
    ['new SharedArrayBuffer(8);', 'no-restricted-globals'],
    ['WebAssembly.compile(bytes);', 'no-restricted-globals'],
  ]) {
    for (const directory of ['contract/src', 'engine/src/common', 'src/core']) {
      test(`${directory} may not contain ${code}`, async () => {
        assert.deepEqual(await listViolatedRules(directory, code), [expectedRule]);
      });
    }
  }

  test('the polyfilled Intl.PluralRules is allowed', async () => {
    assert.deepEqual(await listViolatedRules('src/core', 'new Intl.PluralRules();'), []);
  });

  test('the server is exempt', async () => {
    assert.deepEqual(await listViolatedRules('server/src/core', 'items.toSorted();'), []);
  });

  test('a test file is exempt', async () => {
    assert.deepEqual(
      await listViolatedRules('src/core', 'items.toSorted();', 'sample.test.ts'),
      [],
    );
  });
});
