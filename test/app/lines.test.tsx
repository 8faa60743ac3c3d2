import { createWholeDirectionSegment } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';

import { buildAlert, buildArrival, getInstantIn } from '../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../dev/fakes/fake-city';
import { buildDetour } from '../support/build-detour';
import {
  advanceTime,
  getButton,
  getMapProps,
  pressControl,
  renderApp,
  renderWithRecords,
  setNetworkMode,
  typeText,
} from '../support/render-app';

/** Returns the first capture group of `pattern` for each button whose label matches it. */
function listMatches(pattern: RegExp) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map(({ props }) => pattern.exec(props.accessibilityLabel)?.[1]);
}

function buildVehicleRecords() {
  const vehiclePosition = { lat: 41.498, lon: -90.5, bearing: 180, observedAt: getInstantIn(0) };
  return { arrivals: [buildArrival(FAKE_LINES[120], 3, { vehiclePosition })] };
}

describe('the list of lines', () => {
  test.each([
    ['1', ['107', '120']],
    ['12', ['120']],
    ['1 07', ['107']],
    ['términal SOUTH', ['120']],
  ])('finds "%s"', async (query, expectedLines) => {
    await renderApp('/lines');

    await typeText('Line or destination', query);

    expect(listMatches(/^Line (\d+)/)).toEqual(expectedLines);
  });

  test('offers all lines when nothing matches', async () => {
    await renderApp('/lines');
    await typeText('Line or destination', '999');

    await pressControl('Show all lines');

    expect(listMatches(/^Line (\d+)/)).toHaveLength(2);
  });

  test('marks only the lines with an active alert', async () => {
    await renderWithRecords('/lines', () => ({
      alerts: [buildDetour(), buildAlert({ lineIds: ['107'], start: getInstantIn(60) })],
    }));

    expect(listMatches(/^Line (\d+).*, (Detour|Cut)$/)).toEqual(['120']);
  });

  test('a starred line leads the list after a restart', async () => {
    const { services, unmount } = await renderApp('/lines/120');
    await pressControl('Star line 120', 'switch');
    await unmount();

    await renderApp('/lines', services);

    expect(screen.getAllByRole('button', { name: /^Line \d/ })[0]).toHaveAccessibleName(
      /^Line 120.*Starred/,
    );
  });

  test('a line whose long name is its number shows where it goes', async () => {
    await renderWithRecords('/lines', () => ({ lines: [{ ...FAKE_LINES[120], longName: '120' }] }));

    expect(getButton('Line 120, North Hills – South Terminal')).toBeOnTheScreen();
  });
});

describe("a line's detail", () => {
  test('lists the stops in order', async () => {
    await renderApp('/lines');

    await pressControl(/^Line 120/);

    expect(listMatches(/, Stop (\d+)/)).toEqual(['4510', '4512', '4514', '4516', '4518']);
  });

  test('switches direction', async () => {
    await renderApp('/lines/120');

    await pressControl('To North Hills', 'radio');

    expect(getMapProps().scene.lines?.[0].coordinates).toEqual(FAKE_LINES[120].directions[1].shape);
  });

  test("opens a stop's arrivals", async () => {
    const { getPathname } = await renderApp('/lines/120');

    await pressControl('Central Ave & Market St, Stop 4512, Connects with line 107');

    expect(getPathname()).toBe('/stops/4512');
  });

  test('sets an alarm on a stop', async () => {
    await renderApp('/lines/120');

    await pressControl('Alarm near South Terminal', 'switch');

    expect(screen.getByRole('switch', { name: 'Alarm near South Terminal' })).toBeChecked();
  });

  test('draws an active detour dashed in place of its segment', async () => {
    await renderWithRecords('/lines/120', () => ({ alerts: [buildDetour()] }));

    expect(getMapProps().scene.lines?.map(({ pattern }) => pattern)).toEqual([
      undefined,
      'dashed',
      undefined,
    ]);
  });

  test('restores the usual path when the detour ends, also offline', async () => {
    const { services } = await renderWithRecords('/lines/120', () => ({
      alerts: [buildDetour({ end: getInstantIn(1) })],
    }));
    await setNetworkMode(services, 'unreachable');

    await advanceTime(65_000);

    expect(getMapProps().scene.lines).toHaveLength(1);
  });

  test('names the replacement of a skipped stop', async () => {
    await renderWithRecords('/lines/120', () => ({ alerts: [buildDetour()] }));

    expect(
      listMatches(/Stop (\d+), Not served: board at Pine St & Market St, 130 meters away/),
    ).toEqual(['4512']);
  });

  test('marks the stops inside a cut', async () => {
    const segment = {
      ...createWholeDirectionSegment({ lineId: '120', directionId: 0 }),
      stopIds: ['4512', '4514', '4516'],
    };

    await renderWithRecords('/lines/120', () => ({
      alerts: [buildAlert({ affectedSegments: [segment] })],
    }));

    expect(listMatches(/Stop (\d+), No service/)).toEqual(['4514']);
  });

  test('lists a live bus at its next stop', async () => {
    await renderWithRecords('/lines/120', buildVehicleRecords);

    expect(listMatches(/Stop (\d+), A bus is approaching/)).toEqual(['4514']);
  });

  test('selects the next stop of a pressed bus', async () => {
    await renderWithRecords('/lines/120', buildVehicleRecords);
    const { scene, onFeaturePress } = getMapProps();

    await act(() => onFeaturePress?.({ kind: 'marker', id: scene.markers?.[0].id ?? '' }));

    expect(getMapProps().scene.selection).toEqual({ kind: 'point', id: scene.points?.[2].id });
  });

  test('hides a bus whose position is over 2 minutes old', async () => {
    await renderWithRecords('/lines/120', buildVehicleRecords);

    await advanceTime(126_000);

    expect(getMapProps().scene.markers).toEqual([]);
  });

  test('opens offline after a restart', async () => {
    const { services, unmount } = await renderApp('/');
    // Reference data is prefetched shortly after the start.
    await advanceTime(5000);
    await setNetworkMode(services, 'unreachable');
    await unmount();

    await renderApp('/lines/107', services);

    expect(listMatches(/, Stop (\d+)/)).toEqual(FAKE_LINES[107].stopIds);
  });

  test('shows a not-found message for an unknown line id', async () => {
    await renderApp('/lines/999');

    expect(screen.getByText('This line is not in the timetable')).toBeOnTheScreen();
  });

  test('a temporary stop is in the list and on the map', async () => {
    await renderWithRecords('/lines/120', () => ({ alerts: [buildDetour()] }));

    expect(getButton('Pine St & Market St, Temporary stop')).toBeOnTheScreen();
    expect(getMapProps().scene.markers).toContainEqual(
      expect.objectContaining({ coordinate: [41.5005, -90.4985] }),
    );
  });
});
