import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;
const DISABLED_AXE_RULES = [
  // This rule covers scrolling with a desktop keyboard, which does not apply to a phone.
  'scrollable-region-focusable',
  // Requires the visible text verbatim in a label, but a row that shows "3 min" reads "in 3 minutes".
  'label-content-name-mismatch',
];
const MAX_HTML_LENGTH = 240;

/** Returns one message for each serious or critical axe violation, and for each unnamed control. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findUnnamedControls(page))];
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode analyzes in the page itself, without opening a second one.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules(DISABLED_AXE_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${abbreviateHtml(html)}\n${failureSummary}`),
    );
}

async function findUnnamedControls(page: Page): Promise<string[]> {
  const unnamedControls = CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^$/ })).reduce(
    (union, locator) => union.or(locator),
  );
  const htmlFragments = await unnamedControls.evaluateAll((elements) =>
    elements.map(({ outerHTML }) => outerHTML),
  );
  return htmlFragments.map((html) => `no accessible name: ${abbreviateHtml(html)}`);
}

function abbreviateHtml(html: string): string {
  return html.replace(/ (class|style)="[^"]*"/g, '').slice(0, MAX_HTML_LENGTH);
}
