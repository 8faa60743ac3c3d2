export function buildFavorite(stopCode: string, label: string) {
  return {
    id: `favorite-${stopCode}`,
    stopId: stopCode,
    stopCode,
    label,
    createdAt: '2026-03-01T12:00:00Z',
  };
}
