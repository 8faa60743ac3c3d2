/**
 * Metro's asset ids by path inside `assets/city`, which `prepare:assets` fills from the built city.
 * The directory is listed, because the glyph ranges differ from city to city.
 */
export function listBasemapAssetModules(): Map<string, number> {
  const context = require.context('../../../assets/city', true, /\.(pmtiles|pbf)$/);
  return new Map(context.keys().map((key) => [key.replace('./', ''), context<number>(key)]));
}
