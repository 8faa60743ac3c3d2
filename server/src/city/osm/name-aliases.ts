import type { OsmTags } from './osm-elements.ts';

const ALIAS_KEYS = ['short_name', 'alt_name', 'loc_name', 'official_name', 'name:en', 'name:es'];

export function listAliases(tags: OsmTags): string[] {
  const aliases = ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []).map((alias) =>
    alias.trim(),
  );
  return [...new Set(aliases)].filter((alias) => alias !== '' && alias !== tags.name);
}
