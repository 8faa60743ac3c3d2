import type { Vector } from './geometry.ts';
import type { OsmTags } from './osm-pbf.ts';

interface NamedPlace {
  readonly name: string;
  readonly position: Vector;
  readonly tags: OsmTags;
}

const ATTRACTION = { tourism: 'attraction' };

export const PLACES: readonly NamedPlace[] = [
  { name: 'City Hall', position: [160, 120], tags: { amenity: 'townhall' } },
  { name: 'County Courthouse', position: [300, -130], tags: { amenity: 'courthouse' } },
  { name: 'Central Library', position: [-230, 260], tags: { amenity: 'library' } },
  { name: 'Central Post Office', position: [-330, -130], tags: { amenity: 'post_office' } },
  { name: 'St. Brendan Cathedral', position: [-310, -520], tags: ATTRACTION },
  { name: 'Grand Opera House', position: [-560, 60], tags: { amenity: 'theatre' } },
  { name: 'Rialto Cinema', position: [90, 480], tags: { amenity: 'cinema' } },
  { name: 'Riverside Market', position: [560, -250], tags: { amenity: 'marketplace' } },
  { name: 'Old Customs House', position: [570, 330], tags: ATTRACTION },
  { name: 'Pioneers Monument', position: [700, 880], tags: { historic: 'monument' } },
  { name: 'Museum of Fine Arts', position: [-900, 780], tags: { tourism: 'museum' } },
  { name: 'Science Museum', position: [120, 1480], tags: { tourism: 'museum' } },
  { name: 'Maritime Museum', position: [2150, -1500], tags: { tourism: 'museum' } },
  { name: 'Textile Museum', position: [1700, -180], tags: { tourism: 'museum' } },
  { name: 'Foundry Gallery', position: [1900, 560], tags: { tourism: 'gallery' } },
  { name: 'Clock Tower', position: [1380, 380], tags: ATTRACTION },
  { name: 'Harbor Lighthouse', position: [2400, -2100], tags: ATTRACTION },
  { name: 'Hilltop Observatory', position: [-2250, 2500], tags: ATTRACTION },
  { name: 'City Aquarium', position: [1650, -950], tags: { tourism: 'aquarium' } },
  { name: 'City Zoo', position: [1100, -1850], tags: { tourism: 'zoo' } },
  { name: 'Alder University', position: [-650, 2050], tags: { amenity: 'university' } },
  { name: 'Technical College', position: [2650, 1900], tags: { amenity: 'college' } },
  { name: 'Westfield High School', position: [-2700, -450], tags: { amenity: 'school' } },
  { name: 'Oakwood Elementary', position: [-1800, -2100], tags: { amenity: 'school' } },
  { name: 'General Hospital', position: [-3150, 300], tags: { amenity: 'hospital' } },
  { name: "Children's Hospital", position: [-150, -1750], tags: { amenity: 'hospital' } },
  { name: 'Eastbank Clinic', position: [2050, 1750], tags: { amenity: 'clinic' } },
  { name: 'Alder Stadium', position: [3050, -250], tags: { leisure: 'stadium' } },
  { name: 'Aquatic Center', position: [600, 2550], tags: { leisure: 'sports_centre' } },
  { name: 'Northgate Mall', position: [-1150, 1150], tags: { shop: 'mall' } },
  { name: 'Oakwood Plaza', position: [-2450, -2150], tags: { shop: 'mall' } },
  { name: 'Union Station', position: [-1800, -300], tags: { railway: 'station' } },
  { name: 'South Terminal', position: [-150, -2850], tags: { amenity: 'bus_station' } },
  { name: 'Ferry Landing', position: [680, -620], tags: { amenity: 'ferry_terminal' } },
  { name: 'Hotel Meridian', position: [380, 230], tags: { tourism: 'hotel' } },
  { name: 'Station Hotel', position: [-1450, -380], tags: { tourism: 'hotel' } },
  { name: 'Café Magnolia', position: [-170, 30], tags: { amenity: 'cafe' } },
  { name: 'The Copper Kettle', position: [1500, 80], tags: { amenity: 'restaurant' } },
  { name: 'Millstone Bakery', position: [2150, 380], tags: { amenity: 'cafe' } },
];
