import { FAKE_LINES, FAKE_STOPS } from '../../../../dev/fakes/fake-city';
import { parseVoiceCommand } from './parse-voice-command';

const NAMES = {
  lines: [
    ['122 VERDE', '122 Verde'],
    ['138 139', '138 139'],
    ['115 A', '115 Aeropuerto'],
    ['E. COSTA', 'Enlace Costa'],
    ['Blue', 'Harbor Blue Line'],
  ].map(([shortName = '', longName = '']) => ({ ...FAKE_LINES[120], shortName, longName })),
  stops: ['Alamos y 9 de Julio', 'Calle 1331 y Tarifa', 'Price St & News Rd'].map((name) => ({
    ...FAKE_STOPS.market,
    name,
  })),
};

test.each([
  ['en', 'when is the 122 green', '122 green'],
  ['en', 'when is the blue line coming', 'blue'],
  ['en', 'when is the 122 red', '122 red'],
  ['es', 'cuándo pasa el 138 139', '138 139'],
  ['es', 'cuándo pasa el ciento quince aeropuerto', '115 aeropuerto'],
  ['es', 'cuándo pasa el enlace costa', 'enlace costa'],
] as const)('keeps every word of the line in %s "%s"', (language, transcript, line) => {
  expect(parseVoiceCommand([transcript], language, NAMES)).toEqual({
    kind: 'arrivals',
    line,
    stop: null,
  });
});

test.each([
  ['en', 'next bus at Alamos and 9 de Julio', 'Alamos and 9 de Julio'],
  ['en', 'buses at Price Street and News Road', 'Price Street and News Road'],
  ['es', 'qué pasa por Alamos y nueve de Julio', 'Alamos y nueve de Julio'],
  ['es', 'qué viene por Calle 1331 y Tarifa', 'Calle 1331 y Tarifa'],
] as const)(
  'parses no line, code or topic from the corner in %s "%s"',
  (language, transcript, name) => {
    expect(parseVoiceCommand([transcript], language, NAMES)).toEqual({
      kind: 'arrivals',
      line: null,
      stop: { kind: 'name', name },
    });
  },
);
