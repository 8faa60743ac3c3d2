import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  voice: {
    heading: 'Voz',
    enabled: 'Voz hablada',
    enabledDescription: 'Guía, alarmas y respuestas',
    everyStop: 'Anunciar cada parada',
    everyStopDescription: 'Nombra la próxima parada en un viaje guiado',
    rate: 'Velocidad',
    rateValue: '{{percent}} %',
    slower: 'Hablar más lento',
    faster: 'Hablar más rápido',
    playSample: 'Escuchar un ejemplo',
    playSampleHint: 'Dice una frase a esta velocidad',
    sample: 'Baja en 2 paradas. Te avisaré cuando la próxima sea la tuya.',
  },
  alarms: {
    radius: 'Distancia de aviso',
    radiusDescription: 'Para alarmas nuevas',
    closer: 'Reducir la distancia de aviso',
    farther: 'Aumentar la distancia de aviso',
    vibration: 'Vibración',
    vibrationDescription: 'En alarmas y al tocar',
    testHint: 'Hace sonar una alarma de ejemplo',
    test: 'Probar la alarma',
  },
  accessibility: {
    heading: 'Accesibilidad',
    hints: 'Ayudas de accesibilidad',
    hintsDescription: 'El lector de pantalla dice cómo usar cada control',
  },
  language: { heading: 'Idioma', system: 'Automático', en: 'English', es: 'Español' },
  theme: { heading: 'Tema', system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  about: {
    title: 'Acerca de',
    link: 'Acerca de Ochava',
    linkDescription: 'Versión, privacidad y créditos',
    tagline: 'Para moverte por {{city}}',
    version: 'Versión {{version}}',
    privacyHeading: 'Privacidad',
    privacyPolicy: 'Política de privacidad',
    privacy: {
      accountTitle: 'Sin cuenta ni anuncios',
      accountText: 'Tus tarjetas, favoritos, alarmas y ajustes se guardan solo en este teléfono.',
      locationTitle: 'Tu ubicación',
      locationText:
        'Se envía al servidor de la ciudad para paradas cercanas, búsquedas y planes de viaje, y no se guarda allí. Solo se usa en segundo plano mientras hay una alarma o una guía activa.',
      cardsTitle: 'Tarjetas y documento',
      cardsText:
        'El número de tarjeta o documento solo se envía para buscar una tarjeta o su saldo. Las fotos de la tarjeta se leen en este teléfono y se borran.',
      voiceTitle: 'Tu voz',
      voiceText:
        'La voz se reconoce en este teléfono. Si el teléfono no puede hacerlo, eliges entre su reconocimiento en línea y escribir.',
      taxiTitle: 'Taxi',
      taxiText: 'Al pedir un taxi, la central recibe tu punto de partida, tu nota y tu teléfono.',
    },
    creditsHeading: 'Créditos',
    credits: {
      mapTitle: 'Mapa, calles y lugares',
      mapText: '© colaboradores de OpenStreetMap, Open Database License',
      transitTitle: 'Horarios y bicis',
      transitText: 'Los operadores de transporte y bicicletas de {{city}}',
      softwareTitle: 'Software de código abierto',
      softwareText:
        'MapLibre (BSD), Tesseract (Apache 2.0), React Native y Expo (MIT), Lucide (ISC), Inter (SIL Open Font License)',
    },
  },
};
