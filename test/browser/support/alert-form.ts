import { editableAlertSchema } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { expect, getButton, test as browserTest } from './fixtures.ts';
import {
  CLOSED_CORNERS,
  listEditorAlerts,
  openConsole,
  selectSearchResult,
} from './staff-console.ts';

export const SUGGESTED_TITLE = 'Closure on Central Avenue';
const NOTICE = { kind: 'notice', title: 'Fair on Sunday', lineIds: ['120'] };

export const getTitleField = (page: Page) => page.getByLabel(/^Title/).first();

/** `listNewAlerts` returns the alerts that the test has created. They are deleted afterwards. */
export const test = browserTest.extend({
  listNewAlerts: [
    async ({ admin }, provideFixture) => {
      const seededIds = (await listEditorAlerts(admin.editor)).map(({ id }) => id);
      const listNewAlerts = async () =>
        (await listEditorAlerts(admin.editor)).filter(({ id }) => !seededIds.includes(id));
      await provideFixture(listNewAlerts);
      for (const { id } of await listNewAlerts()) {
        await admin.editor.sendRequest('DELETE', `/admin/alerts/${id}`);
      }
    },
    { auto: true },
  ],
  notice: async ({ admin }, provideFixture) => {
    const response = await admin.editor.sendRequest('POST', '/admin/alerts', NOTICE);
    await provideFixture(editableAlertSchema.parse(response));
  },
});

export async function draftClosure(page: Page, apiBaseUrl: string) {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  for (const corner of CLOSED_CORNERS) await selectSearchResult(page, corner);
  await expect(getTitleField(page)).toHaveValue(SUGGESTED_TITLE);
}

export async function publishDraft(page: Page) {
  await getButton(page, /^(Publish|Save)$/).click();
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
}
