import { createWholeDirectionSegment } from '@ochava/contract';
import { screen } from '@testing-library/react-native';

import { buildAlert, buildArrival, getInstantIn } from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES } from '../../dev/fakes/fake-city';
import type { FakeRecords } from '../../dev/fakes/fake-records';
import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  renderWithRecords,
  setNetworkMode,
  typeText,
} from '../support/render-app';
import { buildDropOffRecords, getLineRow } from '../support/stop-screens';
import { createServicesWithRecords, createTestServices } from '../support/test-services';

function renderStop(buildRecords: () => Partial<FakeRecords>) {
  return renderWithRecords('/stops/4512', buildRecords);
}

describe('the arrivals of a stop', () => {
  test('a stop found by its number shows the minutes and status of each line', async () => {
    await renderApp('/arrivals');
    await typeText('Stop, address or place', '4512');

    await pressControl(/^Central Ave & Market St, Stop 4512/);

    expect(getLineRow('120')).toHaveTextContent(/South TerminalRealtime3 minthen 14, 26/);
    expect(getLineRow('107')).toHaveTextContent(/OakwoodScheduled11 min/);
  });

  test('the arrivals are refetched after 30 s and not earlier', async () => {
    const { services } = await renderApp('/stops/4512');
    services.transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 8)];
    await advanceTime(29_000);
    expect(getLineRow('120')).toHaveTextContent(/3 min/);

    await advanceTime(1000);

    expect(getLineRow('120')).toHaveTextContent(/8 min/);
  });

  test('the arrivals are not refetched while another screen is on top', async () => {
    const { services } = await renderApp('/stops/4512');
    await pressControl('Go here');
    services.transitApi.calls.length = 0;

    await advanceTime(60_000);

    expect(services.transitApi.calls.map(({ method }) => method)).not.toContain('getArrivals');
  });

  test('a row shows "Arriving" for a due bus, and the clock time for one an hour away', async () => {
    await renderStop(() => ({
      arrivals: [buildArrival(FAKE_LINES[120], -0.5), buildArrival(FAKE_LINES[107], 60)],
    }));

    expect(getLineRow('120')).toHaveTextContent(/Arriving/);
    expect(getLineRow('107')).toHaveTextContent(/10:41/);
  });

  test('the countdown uses server time when the device clock is 4 minutes fast', async () => {
    const services = createTestServices();
    jest.setSystemTime(Date.now() + 240_000);
    services.transitApi.clock.offsetMs = -240_000;

    await renderApp('/stops/4512', services);

    expect(getLineRow('120')).toHaveTextContent(/Realtime3 min/);
  });

  test('a device in another time zone shows clock times in city time, with a note', async () => {
    const services = createTestServices({ now: new Date('2026-03-04T12:00:00Z') });
    const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-480);
    services.transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 120)];

    await renderApp('/stops/4512', services);

    expect(getLineRow('120')).toHaveTextContent(/8:00/);
    expect(screen.getByText('Times are local to Port Alder')).toBeOnTheScreen();
    offsetSpy.mockRestore();
  });

  test('a row falls back to the scheduled time when its prediction expires offline', async () => {
    const { services } = await renderStop(() => ({
      arrivals: [
        buildArrival(FAKE_LINES[120], 10, {
          scheduledTime: getInstantIn(6),
          observedAt: getInstantIn(-1 / 60),
        }),
      ],
    }));
    await setNetworkMode(services, 'unreachable');

    await advanceTime(120_000);

    expect(getLineRow('120')).toHaveTextContent(/Scheduled4 min/);
  });

  test('a cancelled trip is shown and spoken as cancelled', async () => {
    await renderStop(() => ({
      arrivals: [
        buildArrival(FAKE_LINES[120], 11, { status: 'cancelled' }),
        buildArrival(FAKE_LINES[120], 29),
      ],
    }));

    expect(getLineRow('120')).toHaveTextContent(/9:52 Cancelled29 min/);
    expect(getLineRow('120')).toHaveAccessibleName(/The 9:52 bus is cancelled/);
  });

  test('a row is one accessibility element whose label has the minutes and the status', async () => {
    await renderApp('/stops/4512');

    expect(getLineRow('107')).toHaveAccessibleName(
      'Line 107 to Oakwood, in 11 minutes, scheduled.',
    );
  });

  describe('a refresh that reorders the rows', () => {
    async function swapRows(services) {
      services.transitApi.records.arrivals = [
        buildArrival(FAKE_LINES[107], 2),
        buildArrival(FAKE_LINES[120], 9),
      ];
      await advanceTime(30_000);
    }

    test('keeps the moved row mounted', async () => {
      const { services } = await renderApp('/stops/4512');
      const rowBeforeRefresh = getLineRow('107');

      await swapRows(services);

      const rows = screen.getAllByRole('button', { name: /^Line \d+ to/ });
      expect(rows.indexOf(rowBeforeRefresh)).toBe(0);
    });

    test('does not interrupt the screen reader', async () => {
      const { services } = await renderApp('/stops/4512');
      await advanceTime(1000);
      services.screenReader.focusedElements.length = 0;

      await swapRows(services);

      expect(services.screenReader.announcements).toHaveLength(0);
      expect(services.screenReader.focusedElements).toHaveLength(0);
    });
  });

  test('an approaching bus is on the map', async () => {
    await renderStop(() => ({
      arrivals: [
        buildArrival(FAKE_LINES[120], 2, {
          vehiclePosition: { lat: 41.504, lon: -90.5, bearing: 180, observedAt: getInstantIn(0) },
        }),
      ],
    }));

    expect(getMapProps().scene.markers).toContainEqual(
      expect.objectContaining({ label: '120', coordinate: [41.504, -90.5] }),
    );
  });

  test('an alarm can be set on a later vehicle of a line', async () => {
    await renderApp('/stops/4512');
    await pressControl(/^Line 120 to/);

    await pressControl('Set alarm for line 120 in 14 minutes', 'switch');

    expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName(
      'Set alarm for line 120 in 14 minutes',
    );
  });

  test('a link to an unknown stop shows "Stop not found"', async () => {
    await renderApp('/stops/9999');

    expect(screen.getByText('Stop not found')).toBeOnTheScreen();
  });

  test('a drop-off stop leads to the boarding stop', async () => {
    const app = await renderApp('/stops/4518', createServicesWithRecords(buildDropOffRecords));

    await pressControl('Boarding stop, 100 m away');

    expect(app.getPathname()).toBe('/stops/4516');
  });

  test('a stop without a published timetable does not claim that nothing leaves', async () => {
    const services = createServicesWithRecords(() => ({ arrivals: [] }));
    const { getArrivals } = services.transitApi;
    jest
      .spyOn(services.transitApi, 'getArrivals')
      .mockImplementation((stopId) =>
        getArrivals(stopId).map((response) => ({ ...response, isUnpublished: true })),
      );

    await renderApp('/stops/4512', services);

    expect(screen.getByText(/has not published a timetable/)).toBeOnTheScreen();
  });

  test('the later times omit an arrival that is shown as a clock time', async () => {
    await renderStop(() => ({
      arrivals: [3, 33, 90].map((minutes) => buildArrival(FAKE_LINES[120], minutes)),
    }));

    expect(getLineRow('120')).toHaveTextContent(/then 33 min$/);
  });

  test("tomorrow's time names its day", async () => {
    await renderStop(() => ({ arrivals: [buildArrival(FAKE_LINES[120], 23 * 60)] }));

    expect(getLineRow('120')).toHaveTextContent(/Tomorrow8:41/);
    expect(getLineRow('120')).toHaveAccessibleName(/tomorrow at 8:41/);
  });

  test('offline, a line whose cached buses have passed keeps its row', async () => {
    const { services } = await renderStop(() => ({
      arrivals: [buildArrival(FAKE_LINES[120], 0), buildArrival(FAKE_LINES[107], 180)],
    }));
    await setNetworkMode(services, 'unreachable');

    await advanceTime(70_000);

    expect(getLineRow('120')).toHaveTextContent(/No current times/);
  });
});

describe('a row with an alert', () => {
  function buildSegmentCut(stopIds: string[], closedStopIds: string[], end: string | null = null) {
    const segment = createWholeDirectionSegment({ lineId: '120', directionId: 0 });
    return buildAlert({ end, affectedSegments: [{ ...segment, stopIds, closedStopIds }] });
  }

  test('only the row of a line that skips the stop shows the replacement stop instead of a countdown', async () => {
    const replacement = {
      ...FAKE_CITY.center,
      closedStopId: '4512',
      stopId: '4498',
      code: '4498',
      name: 'Oak St',
      distanceM: 180,
    };
    const segment = {
      ...createWholeDirectionSegment({ lineId: '120', directionId: 0 }),
      closedStopIds: ['4512'],
      replacementStops: [replacement],
    };

    await renderStop(() => ({
      alerts: [buildAlert({ kind: 'detour', affectedSegments: [segment] })],
    }));

    expect(getLineRow('120')).toHaveTextContent(
      '120South TerminalDetour · use stop 4498, 180 m away',
    );
    expect(getLineRow('107')).toHaveTextContent('107OakwoodScheduled11 min');
  });

  test('the label of a row includes the cut of its line', async () => {
    await renderStop(() => ({ alerts: [buildAlert()] }));

    expect(getLineRow('120')).toHaveAccessibleName(/This line is cut/);
  });

  test('a short closure shows its end and the next bus', async () => {
    await renderStop(() => ({ alerts: [buildSegmentCut(['4512'], ['4512'], getInstantIn(15))] }));

    expect(getLineRow('120')).toHaveTextContent(/Reopens 9:5626 min$/);
    expect(getLineRow('120')).toHaveAccessibleName(/Reopens 9:56\. Next bus in 26 minutes\.$/);
  });

  test('a line that is cut at the stop has no countdown', async () => {
    await renderStop(() => ({ alerts: [buildAlert()] }));

    expect(getLineRow('120')).toHaveTextContent('120South TerminalCut · Not stopping here');
  });

  test('a line that is cut elsewhere names the ends of the cut', async () => {
    await renderStop(() => ({ alerts: [buildSegmentCut(['4516', '4518'], [])] }));

    expect(getLineRow('120')).toHaveTextContent(
      /Cut from Independence Park to South TerminalRealtime3 min/,
    );
  });
});

describe('a failing connection', () => {
  test.each([
    ['unreachable', 'No connection'],
    ['refusing', 'The server is not available'],
    ['slow', 'This is taking too long'],
  ] as const)(
    'in network mode %s, the cached rows stay under a retry banner',
    async (mode, title) => {
      const { services } = await renderApp('/stops/4512');
      await setNetworkMode(services, mode);

      await advanceTime(41_000);

      expect(
        screen.getByRole('button', { name: `${title}. Last updated 9:41. Retry` }),
      ).toBeOnTheScreen();
      expect(getLineRow('107')).toHaveTextContent(/11 min/);
    },
  );

  test('a slow first load shows a spinner, and a retry after 10 s', async () => {
    const { services } = await renderApp('/arrivals');
    await setNetworkMode(services, 'slow');
    await pressControl(/^North Hills/);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
