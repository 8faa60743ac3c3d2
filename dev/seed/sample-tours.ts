interface SampleTour {
  readonly title: string;
  readonly description: string;
  readonly placeNames: readonly string[];
}

export const DEMO_CITY_TOURS: readonly SampleTour[] = [
  {
    title: 'Historic Downtown',
    description:
      'Two hundred years of Port Alder in an easy hour on foot. Start under the cathedral bells, pass the opera house and the reading room of the Central Library, and finish at the river, where every cargo was once weighed and taxed.',
    placeNames: [
      'St. Brendan Cathedral',
      'Grand Opera House',
      'Central Library',
      'City Hall',
      'County Courthouse',
      'Old Customs House',
    ],
  },
  {
    title: 'Along the Riverwalk',
    description:
      'A flat route away from traffic, good on foot and better on a public bike. Have breakfast at the market, follow the water north past the monument, and rest among the lily ponds of the Botanical Garden.',
    placeNames: [
      'Ferry Landing',
      'Riverside Market',
      'Old Customs House',
      'Pioneers Monument',
      'Botanical Garden',
    ],
  },
  {
    title: 'Mills and Makers',
    description:
      'The east bank spun cotton and cast iron for a century. Its workshops now hold studios, bakeries and a museum whose looms still run every afternoon. Allow half a day.',
    placeNames: [
      'Clock Tower',
      'The Copper Kettle',
      'Textile Museum',
      'Millstone Bakery',
      'Foundry Gallery',
      'Millrace Park',
    ],
  },
  {
    title: 'Museums and Gardens',
    description:
      'Paintings in the morning, a picnic by Swan Lake and the planetarium after lunch. The route ends on the university lawns, where lines 101 and 130 take you back Downtown.',
    placeNames: [
      'Museum of Fine Arts',
      'Liberty Park',
      'Poets Square',
      'Science Museum',
      'Alder University',
    ],
  },
  {
    title: 'A Day Out with Children',
    description:
      'Rowing boats, penguins and a real tugboat to climb on. Every stop has step-free access and somewhere to eat, and the lighthouse has the best sunset in the city.',
    placeNames: [
      'Independence Park',
      'City Zoo',
      'City Aquarium',
      'Maritime Museum',
      'Harbor Lighthouse',
    ],
  },
];
