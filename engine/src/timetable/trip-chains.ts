/** Splits `sortedTrips` into chains in which no trip overtakes another, by first-fit assignment. */
export function splitIntoChains<Trip>(
  sortedTrips: readonly Trip[],
  canFollow: (earlier: Trip, later: Trip) => boolean,
): Trip[][] {
  const chains: Trip[][] = [];
  for (const trip of sortedTrips) {
    const chain = chains.find((candidate) => {
      const lastTrip = candidate.at(-1);
      return lastTrip !== undefined && canFollow(lastTrip, trip);
    });
    if (chain) chain.push(trip);
    else chains.push([trip]);
  }
  return chains;
}
