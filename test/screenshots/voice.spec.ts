import { TEST_CARDS } from '../../dev/seed/test-cards.ts';
import { DEFAULT_SETTINGS } from '../../src/core/settings/settings.ts';
import { expect } from '../browser/support/fixtures.ts';
import { buildCard } from '../support/build-card.ts';
import { buildFavorite } from '../support/build-favorite.ts';
import { buildTaxiState } from '../support/build-taxi-state.ts';
import { captureState } from './support/capture-state.ts';

/** With the voice off, a reply stays on screen for its reading time. */
const SILENT_SETTINGS = { ...DEFAULT_SETTINGS, voiceOn: false };

const PARKED_CAR = {
  lat: 41.497,
  lon: -90.503,
  name: null,
  parkedAt: new Date().toISOString(),
  paidUntil: null,
  reminderAt: null,
};

const REPLY_STATES: readonly (readonly [string, string, string, RegExp])[] = [
  [
    'arrivals',
    'When does line 120 reach stop 4512?',
    '¿Cuándo llega la línea 120 a la parada 4512?',
    /^South Terminal$/,
  ],
  ['balance', 'my balance', 'mi saldo', /24[.,]50/],
  ['trip', 'take me to South Terminal', 'llévame a South Terminal', /\d – \d/],
  ['bike', 'nearest bike', 'bici más cercana', /^\d+\sm$/],
  ['alerts', 'any detours today?', '¿Hay desvíos hoy?', / · (Line|Línea)/],
  ['fares', 'how much is a ticket?', '¿Cuánto cuesta el boleto?', /2[.,]25/],
  ['sentence', 'list my alarms', 'mis alarmas', /no active alarms|No tienes alarmas/],
  ['which-stop', 'when is the next bus?', '¿Cuándo pasa el autobús?', /Which stop|Qué parada/],
  ['choice', 'next bus at Central Avenue', 'próximo autobús en Central', / · (toward|hacia) /],
  ['taxi', 'order a taxi', 'pide un taxi', /555-0199/],
  [
    'timetable',
    'last 120 at stop 4512',
    'último 120 en la parada 4512',
    /The last one|El último es/,
  ],
  [
    'lines-to',
    'which buses go to South Terminal?',
    '¿Qué líneas van a South Terminal?',
    /Get off at|Baja en/,
  ],
  ['partial', 'any detours tomorrow?', '¿Hay desvíos mañana?', /into account|tener en cuenta/],
  [
    'direction',
    'next outbound 120',
    'cuándo pasa el 120 de enfrente',
    /which direction|qué sentido/,
  ],
  ['delete-saved', 'delete stop 4512', 'borra la parada 4512', /^(Delete|¿Eliminar) /],
  ['tours', 'what tours are there?', '¿Qué paseos hay?', /\d+ (places|lugares)/],
  ['start-tour', 'start a tour', 'iniciar un paseo', /Which tour|Qué paseo/],
  ['parking-rate', 'parking rate here', '¿Cuánto cuesta estacionar aquí?', /^Civic Center$/],
  ['saved-items', 'my saved places', 'mis lugares', /(Stop|Parada) 4512/],
  ['parked-car', 'where is my car?', '¿Dónde está mi auto?', /^(My car|Mi auto)$/],
  ['replace-car', 'I parked here', 'estacioné aquí', /Replace it|La reemplazo/],
  ['forget-car', 'delete my car', 'borra mi auto', /its reminder|su aviso/],
  ['save-place', 'save this place', 'guarda este lugar', /under what name|Con qué nombre/],
  ['not-understood', 'purple elephants', 'elefantes morados', /Try again|Inténtalo/],
  ['help', 'help', 'ayuda', /Things you can say|Puedes decir/],
];

for (const [stateName, english, spanish, expectedText] of REPLY_STATES) {
  captureState(`voice-${stateName}`, async ({ page, devControls, seedStore, selectText }) => {
    const label = selectText('Work', 'Trabajo');
    await seedStore('settings', SILENT_SETTINGS);
    await seedStore('favorite-stops', { favorites: [buildFavorite('4512', label)] });
    await seedStore('cards', {
      cards: [buildCard(TEST_CARDS.healthy, { alias: label }), buildCard(TEST_CARDS.negative)],
    });
    await seedStore('taxi', {
      phone: '+13125550199',
      pickup: null,
      unansweredOrder: null,
      request: null,
      endedAtMs: null,
    });
    await seedStore('parking', { car: PARKED_CAR });
    await page.goto('/voice');
    await expect(page.getByText(selectText('Listening…', 'Escuchando…'))).toBeVisible();
    await devControls.submitTranscript(selectText(english, spanish));
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  });
}

const DETAIL_STATES = [
  ['news-item', 'read the headlines', 'léeme las noticias'],
  ['alert-item', 'any detours today?', '¿Hay desvíos hoy?'],
  ['confirm-tour', 'what tours are there?', '¿Qué paseos hay?'],
] as const;

for (const [stateName, english, spanish] of DETAIL_STATES) {
  captureState(`voice-${stateName}`, async ({ page, devControls, seedStore, selectText }) => {
    const selection = selectText('the first', 'el primero');
    await seedStore('settings', SILENT_SETTINGS);
    await page.goto('/voice');
    await devControls.submitTranscript(selectText(english, spanish));
    await expect(page.getByText(selectText(english, spanish))).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await page.getByRole('button', { name: selectText('Speak', 'Hablar'), exact: true }).click();
    await devControls.submitTranscript(selection);
    await expect(page.getByText(selection).first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
  });
}

captureState('voice-taxi-failed', async ({ page, devControls, seedStore, selectText }) => {
  await seedStore('settings', SILENT_SETTINGS);
  await seedStore('taxi', { ...buildTaxiState({ status: 'failed' }), endedAtMs: Date.now() });
  await page.goto('/voice');
  await devControls.submitTranscript(selectText('where is my taxi?', '¿Dónde está mi taxi?'));
  await expect(page.getByText(selectText('Taxi phone number', 'Teléfono de taxis'))).toBeVisible();
});

captureState('voice-approximate', async ({ page, devControls, seedStore, selectText }) => {
  await seedStore('settings', SILENT_SETTINGS);
  await page.goto('/voice');
  await devControls.setLocation({ lat: 41.5, lon: -90.5, accuracyM: 500 });
  await devControls.submitTranscript(selectText('I parked here', 'estacioné aquí'));
  await expect(page.getByText(/not precise enough|bastante precisa/).first()).toBeVisible();
});

captureState('voice-approximate-warning', async ({ page, devControls, seedStore, selectText }) => {
  await seedStore('settings', SILENT_SETTINGS);
  await page.goto('/voice');
  await devControls.setLocation({ lat: 41.5, lon: -90.5, accuracyM: 500 });
  await devControls.submitTranscript(selectText('where am I', 'dónde estoy'));
  await expect(page.getByText(/is approximate|es aproximada/).first()).toBeVisible();
});

captureState('voice-walk-reason', async ({ page, devControls, seedStore, selectText }) => {
  await seedStore('settings', SILENT_SETTINGS);
  await page.goto('/voice');
  await devControls.submitTranscript(
    selectText('take me to stop 4512 by bus', 'llévame a la parada 4512 en colectivo'),
  );
  await expect(page.getByText(/than walking|que caminar/).first()).toBeVisible();
});

captureState('voice-car-saved', async ({ page, devControls, seedStore, selectText }) => {
  await seedStore('settings', SILENT_SETTINGS);
  await page.goto('/voice');
  await devControls.submitTranscript(selectText('I parked here', 'estacioné aquí'));
  await expect(page.getByText(selectText('My car', 'Mi auto'), { exact: true })).toBeVisible();
});

captureState('voice-taxi-status', async ({ page, devControls, seedStore, selectText }) => {
  await seedStore('settings', SILENT_SETTINGS);
  const state = buildTaxiState({ status: 'assigned', plate: 'TX 5901', etaMin: 4 });
  await seedStore('taxi', state);
  await page.route('**/taxi/*', (route) => route.fulfill({ json: state.request }));
  await page.goto('/voice');
  await devControls.submitTranscript(selectText('where is my taxi?', '¿Dónde está mi taxi?'));
  await expect(page.getByRole('button', { name: /TX 5901/ })).toBeVisible();
});

captureState('voice-trip-progress', async ({ page, devControls, seedStore, selectText }) => {
  const askByVoice = page.getByRole('button', { name: /^(Ask by voice|Preguntar por voz)/ });
  await seedStore('settings', SILENT_SETTINGS);
  await page.goto('/voice');
  await devControls.submitTranscript(selectText('start tour one', 'iniciar el primer paseo'));
  await expect(page).toHaveURL(/\/guidance/);
  await askByVoice.click();
  await devControls.submitTranscript(selectText('next place', 'siguiente lugar'));
  await expect(page.getByText(/^(Next is place|Lo próximo es)/)).toBeVisible();
});

captureState('voice-speech-rate', async ({ page, devControls, selectText }) => {
  await page.goto('/voice');
  await devControls.submitTranscript(selectText('speak slower', 'habla más despacio'));
  await expect(page.getByText(/at this speed|a esta velocidad/)).toBeVisible();
});

captureState('voice-listening', async ({ page, selectText }) => {
  await page.goto('/voice');
  await expect(page.getByText(selectText('Listening…', 'Escuchando…'))).toBeVisible();
});

captureState('voice-ready', async ({ page, selectText }) => {
  await page.goto('/voice');
  await expect(page.getByText(selectText('Listening…', 'Escuchando…'))).toBeVisible();
  await page.getByRole('button', { name: selectText('Speak', 'Hablar') }).click();
  await expect(page.getByText(selectText('Tap the microphone', 'Toca el micrófono'))).toBeVisible();
});

captureState('voice-working', async ({ page, devControls, selectText }) => {
  await page.goto('/voice');
  await expect(page.getByText(selectText('Listening…', 'Escuchando…'))).toBeVisible();
  await devControls.setNetworkMode('slow');
  await devControls.submitTranscript(selectText('nearest bike', 'bici más cercana'));
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('voice-offline', async ({ page, devControls, seedStore, selectText }) => {
  const chip = page.getByRole('button', { name: selectText('Nearest bike', 'Bici más cercana') });
  await seedStore('settings', SILENT_SETTINGS);
  await page.goto('/voice');
  await chip.click();
  await expect(page.getByText(/^\d+\sm$/)).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await chip.click();
  await expect(page.getByText(selectText('No connection', 'Sin conexión'))).toBeVisible();
});

captureState('voice-microphone-denied', async ({ page }) => {
  await page.goto('/voice?permissions=microphone:denied');
  await expect(page.getByRole('textbox')).toBeVisible();
});

captureState('voice-no-speech', async ({ page, devControls, selectText }) => {
  await page.goto('/voice');
  await devControls.submitSilence();
  const title = selectText('I didn’t hear anything', 'No escuché nada');
  await expect(page.getByText(title, { exact: true })).toBeVisible();
});

captureState('voice-recognition-failed', async ({ page }) => {
  await page.goto('/voice?recognition=none');
  await expect(page.getByRole('textbox')).toBeVisible();
});

captureState('voice-downloading', async ({ page, devControls, selectText }) => {
  await page.goto('/voice?recognition=downloadable');
  const downloadOption = page.getByText(selectText('Download English', 'Descargar el español'));
  await expect(downloadOption).toBeVisible();
  await devControls.setNetworkMode('slow');
  await downloadOption.click();
  await expect(page.getByRole('textbox')).toBeVisible();
});

captureState('voice-recognition-choice', async ({ page, selectText }) => {
  await page.goto('/voice?recognition=downloadable');
  await expect(
    page.getByText(selectText('Download English', 'Descargar el español')),
  ).toBeVisible();
});

captureState('voice-search', async ({ page, selectText }) => {
  await page.goto('/lines');
  await page.getByRole('button', { name: selectText('Search by voice', 'Buscar por voz') }).click();
  await expect(page.getByPlaceholder(selectText('Listening…', 'Escuchando…'))).toBeVisible();
});
