import type { PlaceType } from '@ochava/contract';

/** The phrases that ask for a type of place. The first also names a place that has no name. */
export const PLACE_TYPE_PHRASES: Readonly<
  Record<PlaceType, Readonly<Record<'en' | 'es', readonly [string, ...string[]]>>>
> = {
  airport: { en: ['Airport'], es: ['Aeropuerto'] },
  bus_station: {
    en: ['Bus station', 'bus terminal', 'coach station'],
    es: [
      'Estación de ómnibus',
      'estación de colectivos',
      'estación de autobuses',
      'terminal de colectivos',
      'terminal de micros',
      'terminal de autobuses',
    ],
  },
  train_station: {
    en: ['Train station', 'railway station', 'metro station', 'subway station'],
    es: ['Estación de tren', 'estación de subte', 'estación de metro'],
  },
  ferry_terminal: { en: ['Ferry terminal'], es: ['Embarcadero', 'terminal fluvial'] },
  hospital: { en: ['Hospital'], es: ['Hospital'] },
  clinic: { en: ['Clinic', 'health center'], es: ['Clínica', 'centro de salud', 'dispensario'] },
  pharmacy: { en: ['Pharmacy', 'pharmacies', 'drugstore', 'chemist'], es: ['Farmacia'] },
  bank: { en: ['Bank'], es: ['Banco'] },
  atm: { en: ['ATM', 'cash machine'], es: ['Cajero automático', 'cajero'] },
  police: { en: ['Police station', 'police'], es: ['Comisaría', 'policía'] },
  post_office: { en: ['Post office'], es: ['Correo', 'oficina de correos'] },
  fuel: { en: ['Gas station', 'petrol station'], es: ['Estación de servicio', 'gasolinera'] },
  toilets: {
    en: ['Restroom', 'toilet', 'bathroom', 'public toilet'],
    es: ['Baño público', 'baño'],
  },
  supermarket: { en: ['Supermarket', 'grocery store'], es: ['Supermercado', 'súper'] },
  mall: { en: ['Shopping center', 'shopping mall'], es: ['Centro comercial', 'shopping'] },
  bakery: { en: ['Bakery', 'bakeries'], es: ['Panadería'] },
  kiosk: { en: ['Kiosk', 'convenience store'], es: ['Kiosco', 'quiosco', 'almacén'] },
  restaurant: { en: ['Restaurant'], es: ['Restaurante', 'restorán'] },
  cafe: { en: ['Cafe', 'coffee shop'], es: ['Café', 'cafetería'] },
  bar: { en: ['Bar', 'pub'], es: ['Bar'] },
  ice_cream: { en: ['Ice cream shop', 'ice cream'], es: ['Heladería'] },
  hotel: { en: ['Hotel'], es: ['Hotel'] },
  school: { en: ['School'], es: ['Escuela', 'colegio'] },
  university: { en: ['University', 'universities'], es: ['Universidad'] },
  library: { en: ['Library', 'libraries'], es: ['Biblioteca'] },
  museum: { en: ['Museum'], es: ['Museo'] },
  theatre: { en: ['Theater', 'theatre'], es: ['Teatro'] },
  cinema: { en: ['Cinema', 'movie theater'], es: ['Cine'] },
  church: { en: ['Church'], es: ['Iglesia'] },
  park: { en: ['Park'], es: ['Parque', 'plaza'] },
  stadium: { en: ['Stadium'], es: ['Estadio'] },
  gym: { en: ['Gym'], es: ['Gimnasio'] },
};
