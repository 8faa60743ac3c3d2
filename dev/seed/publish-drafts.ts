import type { AdminClient } from './admin-client.ts';

interface PublishOptions {
  readonly collectionPath: string;
  readonly drafts: readonly { readonly title: string }[];
  readonly publishedItems: readonly { readonly id: string; readonly title: string }[];
}

/** A draft replaces the published item that has its title, so seeding twice adds nothing. */
export async function publishDrafts(
  editor: AdminClient,
  { collectionPath, drafts, publishedItems }: PublishOptions,
): Promise<void> {
  for (const draft of drafts) {
    const publishedItem = publishedItems.find(({ title }) => title === draft.title);
    if (publishedItem) {
      await editor.sendRequest('PUT', `${collectionPath}/${publishedItem.id}`, draft);
    } else await editor.sendRequest('POST', collectionPath, draft);
  }
}
