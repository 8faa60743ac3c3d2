import type { ENGLISH_VALUES } from './english-values';
import { definePhrases } from './phrase-set';

export const SPANISH_VALUES: typeof ENGLISH_VALUES = {
  filler: definePhrases(`por favor, porfa, porfavor, porfis, eh, ehh, em, mmm, ochava, gracias,
    muchas gracias, che, o sea, mucho, mas o menos, exactamente, aproximadamente, un favor`),
  opener:
    definePhrases(`hola, oye, oiga, ey, buenas, buen dia, buenos dias, buenas tardes, bueno, este,
    a ver, pues, dale, ok, listo, si, ya, y, ahora, mira, disculpa, disculpe, puedes, podes, podrias,
    me puedes, me podes, me podrias, quiero, quisiera, necesito, estoy listo, estoy lista`),
  closer:
    definePhrases(`ahora, ahorita, ahora mismo, ya, hoy, rapido, pues, po, nomas, dale, wey, guey,
    si puedes, si podes, lo antes posible, entonces`),
  article: definePhrases(`el, la, los, las, al, del, un, una, mi, mis`),
  screenPadding:
    definePhrases(`el, la, los, las, mi, mis, me, de, del, todas, todos, lista, listado, mapa,
    tabla, muestra*, mostra*, ensena*, ver, cambia*, app, aplicacion`),
  functionWord: definePhrases(`el, la, los, las, lo, le, un, una, mi, mis, me, se, a, al, de, del,
    en, por, para, y, que, es, esta, este, estoy, estemos, estamos, va, van, hay, ya, ahora, hoy,
    cerca, acerque*, llegar, lleguemos, pasar, venir, antes, parada, paradero, esquina, llamada,
    favorit*, guardada, habitual, siempre, todas, puse, tengo, puesta, bajar*, saber, cuanto, mas,
    aqui, aca, ver, dime, decime, decir*, cual, donde, unos, falte*, poco, voy, vaya*, muestra*,
    mostra*, dame, cuales, son, consultar, anda, andan, queda, noche, manana`),
  vehicle:
    definePhrases(`autobus*, bus, buses, colectivo*, cole, bondi*, micro, micros, camion, camiones,
    guagua*, omnibus, buseta*, combi*, pesero*, trole, trolebus, tranvia, tren`),
  lineWord: definePhrases(`linea, ruta, numero, ramal`),
  stopWord: definePhrases(`parada, paradas, paradero, paraderos, estacion`),
  numberWord: definePhrases(`numero, nro, no, codigo`),
  unit: definePhrases(`minuto*, min, metros, cuadras, paradas, horas`),
  month: definePhrases(`de enero, de febrero, de marzo,
    de abril, de mayo, de junio, de julio, de agosto, de septiembre, de octubre, de noviembre,
    de diciembre`),
  namedNoun: definePhrases(`llegadas, arribos`),
  streetWord: definePhrases(`calle, avenida, bulevar, boulevard, pasaje, carrera, calzada, general,
    presidente, doctor, av`),
  ordinals: [
    `primer*, 1, uno`,
    `segund*, 2, dos`,
    `tercer*, 3, tres`,
    `cuart*, 4, cuatro`,
    `quint*, 5, cinco`,
  ].map(definePhrases),
  optionWord: definePhrases(`el, la, numero, opcion`),
  stopPreposition: definePhrases(`en`),
  ambiguousStopPreposition: definePhrases(
    `a, al, por, de, del, para, parada, paradero, mi, favorit*`,
  ),
  here: definePhrases(`aqui, aca, esta parada, este paradero, esta esquina, cerca de mi$,
    cerca mio, donde estoy, mi ubicacion, mi ubicacion actual, mas cercan*, cercan*`),
  favorite: definePhrases(`favorit*, mi parada, mi paradero, de siempre, habitual, guardada`),
  personalPlace: definePhrases(`casa, trabajo, laburo, chamba, pega, oficina`),
  from: definePhrases(`desde, saliendo de, saliendo desde, partiendo de, estoy en`),
  ambiguousFrom: definePhrases(`desde, de, del`),
  to: definePhrases(`a, al, hasta, hacia, para, pa, pal`),
  destinationPrefix:
    definePhrases(`a, al, hasta, hacia, para, pa, pal, ir, llegar, el, la, los, las, un,
    una, mi, de vuelta, de regreso, yo, en`),
  modes: {
    walk: definePhrases(`a pie, caminando, andando, caminar`),
    bike: definePhrases(`en bici, en bicicleta, pedaleando`),
    bus: definePhrases(`en autobus, en bus, en colectivo, en bondi, en micro, en camion, en guagua,
      en omnibus, en transporte publico`),
  },
  lineLetters: new Map(
    Object.entries({
      erre: 'r',
      ere: 'r',
      rojo: 'r',
      roja: 'r',
      ene: 'n',
      negro: 'n',
      negra: 'n',
      verde: 'v',
      uve: 'v',
      be: 'b',
      ce: 'c',
      ka: 'k',
      cu: 'q',
    }),
  ),
  ambiguousLetter: definePhrases(`a, y, e, o, u`),
  numbers: {
    smallNumbers: `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
      quince dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres
      veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve`.split(/\s+/),
    tens: 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa'.split(' '),
    hundreds: `ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos
      ochocientos novecientos`.split(/\s+/),
    multipliers: new Map(Object.entries({ mil: 1000 })),
    replacements: new Map([
      [/\bcien\b/g, 'ciento'],
      [/(einta|enta) y (uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve)\b/g, '$1 $2'],
    ]),
  },
};
