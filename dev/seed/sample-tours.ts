import type { TourDraft } from '@ochava/contract';

export type TourText = Pick<
  TourDraft,
  'title' | 'description' | 'mode' | 'pointTexts' | 'translations'
>;

interface SampleTour extends TourText {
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
    pointTexts: [
      'River pilots paid for the nine bells, and the largest still rings when there is fog.',
      'It opened in 1889, and its ceiling shows the river from source to sea.',
      'The reading room has a glass roof and is open to everyone.',
      'A brass line beside the door marks the height of the flood of 1927.',
      'The clock has run four minutes fast since 1902, so that nobody is late for court.',
      'Every cargo was weighed here. The iron scales are still in the entrance hall.',
    ],
    translations: {
      es: {
        title: 'Historic Downtown: el casco antiguo',
        description:
          'Doscientos años de Port Alder en un paseo tranquilo, desde las campanas de la catedral hasta el río.',
        pointTexts: [
          'Los pilotos del río pagaron las nueve campanas, y la mayor aún suena cuando hay niebla.',
          'Abrió en 1889, y su techo muestra el río desde el nacimiento hasta el mar.',
          'La sala de lectura tiene techo de vidrio y está abierta a todos.',
          'Una línea de bronce junto a la puerta marca la altura de la inundación de 1927.',
          'El reloj adelanta cuatro minutos desde 1902, para que nadie llegue tarde al juicio.',
          'Aquí se pesaba cada carga. La balanza de hierro sigue en el vestíbulo.',
        ],
      },
    },
  },
  {
    title: 'Along the Riverwalk',
    translations: {
      es: {
        title: 'Por la costanera',
        description:
          'Un paseo llano junto al agua, desde el desayuno en el mercado hasta los estanques del Jardín Botánico.',
      },
    },
    mode: 'bike',
    description:
      'A flat ride by the water.\n\nHave breakfast at the market, follow the water north past the monument, and rest among the lily ponds of the Botanical Garden.',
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
    translations: {
      es: {
        title: 'Molinos y talleres',
        description:
          'La orilla este hiló algodón y fundió hierro durante un siglo. Hoy sus talleres son estudios, panaderías y un museo cuyos telares aún funcionan.',
      },
    },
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
    translations: {
      es: {
        title: 'Museos y jardines',
        description:
          'Pintura por la mañana, un pícnic junto al lago y el planetario por la tarde. El paseo termina en los jardines de la universidad.',
      },
    },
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
    translations: {
      es: {
        title: 'Un día con niños',
        description:
          'Botes de remo, pingüinos y un remolcador de verdad. El faro tiene el mejor atardecer de la ciudad.',
      },
    },
    mode: 'bike',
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
