import { screen } from '@testing-library/react-native';

import { buildAlert, buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../dev/fakes/fake-city';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const TIMETABLE_PATH = '/timetable?code=4512&lineId=120&direction=0';

const getSentence = (text: string | RegExp) => screen.getByLabelText(text);

describe('the timetable', () => {
  test("opens from a stop's row on that line", async () => {
    await renderApp('/stops/4512');
    await pressControl(/^Line 107 to/);

    await pressControl('Timetable of line 107');

    expect(getSentence('Line 107 to Oakwood. From Central Ave & Market St')).toBeOnTheScreen();
  });

  test("opens from a line's hours and frequency", async () => {
    await renderApp('/lines/120');

    await pressControl('Timetable. Leaves its first stop from 5:12 to 0:32. Now every 20 minutes');

    expect(getSentence('Line 120 to South Terminal. From North Hills')).toBeOnTheScreen();
  });

  test('an hour is one sentence that names the next departure', async () => {
    await renderApp(TIMETABLE_PATH);

    expect(
      getSentence('Departures at 9:12, 9:32 and 9:52. The next one is scheduled for 9:52'),
    ).toBeOnTheScreen();
  });

  test('a cancelled departure is not the next one', async () => {
    const services = createTestServices();
    services.transitApi.records.arrivals = [
      buildArrival(FAKE_LINES[120], 11, { tripId: '120-0-14', status: 'cancelled' }),
    ];

    await renderApp(TIMETABLE_PATH, services);

    expect(
      getSentence('Departures at 9:12, 9:32 and 9:52. The 9:52 is cancelled'),
    ).toBeOnTheScreen();
    expect(getSentence(/The next one is scheduled for 10:12$/)).toBeOnTheScreen();
  });

  test("after midnight, it opens on the evening's last departures", async () => {
    await renderApp(TIMETABLE_PATH, createTestServices({ now: new Date('2026-03-05T06:20:00Z') }));

    expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
    expect(
      getSentence(
        'After midnight. Departures at 0:12 and 0:32. The next one is scheduled for 0:32',
      ),
    ).toBeOnTheScreen();
  });

  test('another day has its usual frequency', async () => {
    await renderApp(TIMETABLE_PATH);

    await pressControl('Tomorrow', 'radio');

    expect(getSentence('First at 5:12, last at 0:32. Usually every 20 minutes')).toBeOnTheScreen();
  });

  test('the calendar selects a day without service', async () => {
    await renderApp(TIMETABLE_PATH);
    await pressControl('Choose a date');
    await pressControl('Next month');

    await pressControl('Sunday, April 12', 'radio');

    expect(screen.getByText('No departures on this day')).toBeOnTheScreen();
  });

  test('a day outside the calendar is not shown as one without service', async () => {
    await renderApp(TIMETABLE_PATH, createTestServices({ now: new Date('2100-01-05T18:00:00Z') }));

    expect(screen.getByText('No timetable for this day')).toBeOnTheScreen();
  });

  test('another line can be chosen', async () => {
    await renderApp(TIMETABLE_PATH);
    await pressControl('Choose a line');

    await pressControl('Line 107 to Oakwood');

    expect(getSentence(/^Line 107 to Oakwood\. From/)).toBeOnTheScreen();
  });

  test('warns of a cut that affects the listed departures', async () => {
    const services = createTestServices();
    services.transitApi.records.alerts = [buildAlert()];

    await renderApp(TIMETABLE_PATH, services);

    expect(
      screen.getByRole('button', { name: /^Some of these do not stop here/ }),
    ).toBeOnTheScreen();
  });
});
