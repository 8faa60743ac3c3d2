const NAME_WORDS = `
  Water Front Ferry Commerce Exchange Court Church State Chestnut Walnut Spruce Pine Locust Cherry
  Vine Laurel Maple Cedar Elm Willow Poplar Birch Aspen Newton Darwin Kepler Curie Euler Faraday
  Galileo Hopper Edison Tesla Pascal Mendel Hubble Lovelace Pasteur Dalton Franklin Fulton Morse
  Bell Adams Madison Monroe Jackson Harrison Tyler Taylor Grant Hayes Garfield Hamilton Hancock
  Revere Sherman Douglass Tubman Whitman Emerson Thoreau Alcott Melville Hawthorne Irving Cooper
  Frost Twain Meadow Orchard Prairie Harvest Clover Barley Juniper Hazel Holly Ivy Linden Magnolia
  Myrtle Olive Sycamore Summit Ridge Crest Granite Slate Quartz Marble Flint Boulder Canyon Cliff
  Glen Valley Vista Alpine Sierra Cascade Robin Wren Finch Heron Lark Oriole Falcon Osprey Plover
  Raven Sparrow Swallow Thrush Warbler Cardinal Kestrel Mallard Pelican Mason Tanner Baker Potter
  Sawyer Miller Fletcher Chandler Carter Glover Dyer Fuller Thatcher Brewer Smith Wheeler Spindle
  Loom Cotton Linen Copper Iron Amber Aster Dahlia Iris Jasmine Lilac Lotus Poppy Primrose Rose
  Tulip Violet Heather Fern Anchor Beacon Capstan Compass Galley Harpoon Keel Lantern Mariner Mast
  Pilot Rudder Schooner Sextant Tide Voyager Clipper Coral Cove Dune Lagoon Reef Shoal Spinnaker
  Ballast Bosun Cutter Davit Ensign Fathom Halyard Jetty Ketch Lookout Mooring Pennant Quay Regatta
  Skipper Sloop Tiller Trawler Windlass Yawl
`
  .trim()
  .split(/\s+/);

const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

/** Returns the name of a street that runs roughly north to south. */
export function getNorthSouthStreetName(index: number): string {
  const word = NAME_WORDS[index];
  if (!word) throw new RangeError(`index ${index} exceeds the ${NAME_WORDS.length} street names`);
  return `${word} Street`;
}

/** Returns the name of a street that runs roughly east to west: "1st Street" for index 0. */
export function getEastWestStreetName(index: number): string {
  const pluralRule = new Intl.PluralRules('en', { type: 'ordinal' }).select(index + 1);
  return `${index + 1}${ORDINAL_SUFFIXES[pluralRule] ?? 'th'} Street`;
}

/** Returns the abbreviated name of an intersection, such as "Central Ave & Market St". */
export function formatCornerName(streetName: string, crossStreetName: string): string {
  return `${streetName} & ${crossStreetName}`
    .replaceAll('Street', 'St')
    .replaceAll('Avenue', 'Ave')
    .replaceAll('Boulevard', 'Blvd')
    .replaceAll('Drive', 'Dr')
    .replaceAll('Road', 'Rd');
}
