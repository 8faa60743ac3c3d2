import type { NewsDraft } from '@ochava/contract';

export interface SampleNewsItem extends Pick<NewsDraft, 'translations'> {
  readonly ageHours: number;
  readonly title: string;
  readonly paragraphs: readonly string[];
}

/** These items name no place, line or amount, so they can be published in any city. */
export const GENERIC_NEWS: readonly SampleNewsItem[] = [
  {
    ageHours: 74,
    title: 'Let your phone tell you when to get off',
    translations: {
      es: {
        title: 'El teléfono avisa cuándo bajar',
        body: 'Con una alarma en la parada, el teléfono vibra y habla al acercarse, incluso con la pantalla bloqueada.\n\nTambién hay alarmas para una llegada, para salir hacia la parada justo a tiempo.',
      },
    },
    paragraphs: [
      'Set an alarm on your stop and put the phone away. It vibrates and speaks as you get close, even with the screen locked.',
      'You can also set an alarm on a bus from the arrivals screen, so that you leave for the stop just in time. Choose how early alarms ring in Settings.',
    ],
  },
  {
    ageHours: 220,
    title: 'Register your card to protect its balance',
    translations: {
      es: {
        title: 'Una tarjeta registrada conserva su saldo',
        body: 'Una tarjeta registrada con un documento se puede bloquear si se pierde, y su saldo pasa a la nueva.\n\nEl registro es gratuito y lleva unos minutos en cualquier centro de atención. Después, el número de documento permite agregar todas las tarjetas a la app.',
      },
    },
    paragraphs: [
      'A card that is registered to your ID can be blocked if you lose it, and its balance moves to the replacement.',
      'Registration is free and takes a few minutes at any customer service desk. Afterwards you can add all your cards to the app with your ID number.',
    ],
  },
  {
    ageHours: 530,
    title: 'What "Realtime" and "Scheduled" mean',
    translations: {
      es: {
        title: 'De dónde salen los horarios de llegada',
        body: 'Una llegada en vivo se calcula con la posición que el vehículo informó en los últimos dos minutos, así que tiene en cuenta el tránsito.\n\nCuando un vehículo deja de informar, mostramos el horario programado. En ese caso conviene llegar a la parada unos minutos antes.',
      },
    },
    paragraphs: [
      'A realtime arrival comes from the position that the bus reported in the last two minutes, so it allows for traffic.',
      'When a bus stops reporting, we show the time from the timetable and tag it "Scheduled". Get to the stop a few minutes early for those.',
    ],
  },
  {
    ageHours: 890,
    title: 'Left something on the bus?',
    translations: {
      es: {
        title: 'Objetos perdidos',
        body: 'Los conductores entregan lo que encuentran al final de cada turno, y lo guardamos durante 30 días.\n\nEn el centro de atención hay que indicar la línea, el sentido y la hora aproximada del viaje, y presentar un documento.',
      },
    },
    paragraphs: [
      'Drivers hand in what they find at the end of each shift, and we keep it for 30 days.',
      'Tell the customer service desk the line, the direction and roughly when you traveled. Bring an ID to collect your belongings.',
    ],
  },
];

export const DEMO_CITY_NEWS: readonly SampleNewsItem[] = [
  {
    ageHours: 3,
    title: 'Line 120 now runs every 8 minutes',
    translations: {
      es: {
        title: 'La línea 120 pasa cada 8 minutos',
        body: 'Esta semana se sumaron seis vehículos a la línea 120. Ahora pasa cada 8 minutos entre North Hills y South Terminal de 5 a 23, y cada 12 minutos durante la noche.\n\nEl recorrido y las paradas no cambian. Contaremos los pasajeros durante tres meses antes de decidir si se refuerzan las líneas 101 y 107.',
      },
    },
    paragraphs: [
      'Six more buses joined line 120 this week. It now runs every 8 minutes between North Hills and South Terminal from 5 am to 11 pm, and every 12 minutes through the night.',
      'Line 120 is the busiest in Port Alder, with about 31,000 trips on a weekday. In the last rider survey, crowding on Broadway in the morning was your most common complaint.',
      'The route and the stops stay the same. We will count riders for three months and then decide whether lines 101 and 107 get more buses too.',
    ],
  },
  {
    ageHours: 27,
    title: 'Eight new bike stations open in Old Mill',
    translations: {
      es: {
        title: 'Ocho estaciones de bicis nuevas en Old Mill',
        body: 'Las bicis públicas cruzaron el río, y el sistema ya tiene 64 estaciones.\n\nLa ciclovía de Market Street las une con el centro y la costanera. Las bicis se retiran con la misma tarjeta del transporte.',
      },
    },
    paragraphs: [
      'Public bikes have crossed the river. The new stations bring the system to 64, and put the Clock Tower, Weavers Square and the Textile Museum within a short walk of a bike.',
      'The protected path on Market Street links them to Downtown and the Riverwalk. Unlock a bike with the same card that you use on the bus.',
    ],
  },
  {
    ageHours: 122,
    title: 'Electric buses arrive on line K',
    translations: {
      es: {
        title: 'La línea K ya es eléctrica',
        body: 'Los nuevos vehículos tienen piso bajo, dos espacios para sillas de ruedas, aire acondicionado y puertos USB.\n\nSon muy silenciosos, así que emiten un tono suave a baja velocidad y anuncian su línea y su destino al abrir las puertas.',
      },
    },
    paragraphs: [
      'Every bus between Union Station and Docklands is now electric. The new buses have a low floor, two wheelchair spaces, air conditioning and USB sockets.',
      'They are very quiet, so each one plays a soft tone at low speed and announces its line and destination when the doors open.',
    ],
  },
  {
    ageHours: 310,
    title: 'Getting to Alder Stadium on game days',
    translations: {
      es: {
        title: 'Cómo llegar a Alder Stadium los días de partido',
        body: 'Las líneas 102, 110 y 135 terminan en el estadio. Desde el centro, la 102 va por Market Street.\n\nConviene recargar la tarjeta antes de salir, porque en los puntos cercanos hay largas filas.',
      },
    },
    paragraphs: [
      'Lines 102, 110 and 135 all end at the stadium. From Downtown, take line 102 on Market Street.',
      'The streets around the stadium are busy for an hour after the game. Top up your card before you go, since recharge points nearby have long lines.',
    ],
  },
  {
    ageHours: 410,
    title: 'Raised platforms at every Central Avenue stop',
    translations: {
      es: {
        title: 'Andenes elevados en todas las paradas de Central Avenue',
        body: 'Cada parada tiene ahora un andén a la altura del piso del vehículo, pavimento táctil, un refugio iluminado y su número en braille.\n\nLas obras siguen en Harbor Avenue. Las paradas que cierren aparecerán en Alertas.',
      },
    },
    paragraphs: [
      'Work on Central Avenue is complete. Each stop now has a platform level with the bus floor, tactile paving, a lit shelter and its number in Braille.',
      'Harbor Avenue is next. Any stop that has to close for the work will appear in Alerts, with the nearest place to board.',
    ],
  },
  {
    ageHours: 700,
    title: 'Uptown parking is now free on weekends',
    translations: {
      es: {
        title: 'Estacionar en Uptown es gratis los fines de semana',
        body: 'Los parquímetros de Uptown ahora cobran solo de lunes a viernes, de 9 a 18. Las tarifas y los horarios de las demás zonas no cambian.',
      },
    },
    paragraphs: [
      'Meters in the Uptown zone now charge only from Monday to Friday, 9 am to 6 pm. Rates and hours in the other zones do not change.',
      'Open Parking to see which zone you are in and whether you need to pay right now.',
    ],
  },
];
