import type { itinerary as english } from '../en/itinerary';

export const itinerary: typeof english = {
  start: {
    resume: 'Continuar la guía',
    anyway: 'Iniciar igual',
    replaceTitle: '¿Reemplazar tu viaje actual?',
    replaceMessage: 'Terminará la guía a {{destination}} y se quitarán sus alarmas.',
    replace: 'Iniciar el viaje nuevo',
    keep: 'Seguir con el actual',
    tooEarlyTitle: 'Es temprano para la guía',
    tooEarlyMessage: 'Salida: {{time}}. Puedes iniciar la guía una hora antes.',
  },
};
