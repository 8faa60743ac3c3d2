import type { RechargePoint } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/core/errors/api-error';
import { LIGHT_COLORS } from '@/core/theme/colors';

import { buildBusItinerary, buildWalkLeg } from '../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../dev/fakes/fake-city';
import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

const WEDNESDAY_START_MINUTE = 2 * 24 * 60;
const WEDNESDAY_19_59 = new Date('2026-03-04T19:59:00-06:00');
const THURSDAY_00_30 = new Date('2026-03-05T00:30:00-06:00');

/** A point that opens on Wednesdays only. The rider is at latitude 41.5. */
function buildPoint(name: string, lat: number, hours: [number, number] | null): RechargePoint {
  const weeklyIntervals = hours && [
    {
      startMinute: WEDNESDAY_START_MINUTE + hours[0] * 60,
      endMinute: WEDNESDAY_START_MINUTE + hours[1] * 60,
    },
  ];
  return { id: name, name, lat, lon: -90.5, hours: '', weeklyIntervals, openNow: true };
}

function createServices(now?: Date) {
  const services = createTestServices({ now });
  services.transitApi.records.rechargePoints = [
    buildPoint('Night Shop', 41.502, [22, 26]),
    buildPoint('Kiosk', 41.501, [9, 20]),
    buildPoint('Pharmacy', 41.51, null),
  ];
  return services;
}

function getRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^(Kiosk|Night Shop|Pharmacy),/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('recharge points', () => {
  test('are listed nearest first, with distance and hours', async () => {
    await renderApp('/recharge', createServices());

    expect(getRowLabels()).toEqual([
      'Kiosk, 110 meters, Open, Closes at 20:00',
      'Night Shop, 220 meters, Closed, Opens at 22:00',
      'Pharmacy, 1.1 kilometers, Hours unknown',
    ]);
  });

  test('the order for a screen reader follows the rider', async () => {
    const { services } = await renderApp('/recharge', createServices());

    await act(() => services.locationService.setLocation({ lat: 41.51, lon: -90.5 }));

    expect(getRowLabels().map((label) => label.split(',')[0])).toEqual([
      'Pharmacy',
      'Night Shop',
      'Kiosk',
    ]);
  });

  test('a searched address becomes the origin of the distances', async () => {
    await renderApp('/recharge', createServices());

    await pressControl('By address');
    await pressControl(/^Maritime Museum/);

    expect(getRowLabels()[0]).toMatch(/^Kiosk, 1.2 kilometers/);
  });

  test("after an address search, a point's detail says that it measures from the rider", async () => {
    await renderApp('/recharge', createServices());
    await pressControl('By address');
    await pressControl(/^Maritime Museum/);

    await pressControl(/^Kiosk/);

    expect(screen.getByText(/ from your location$/)).toBeVisible();
  });

  test('the marker of a closed point does not have the colour of an open one', async () => {
    await renderApp('/recharge', createServices());

    await pressControl(/^Night Shop/);

    expect(getMapProps().scene.markers).toMatchObject([{ color: LIGHT_COLORS.neutral }]);
  });

  test('"Open now" filters the list and the map', async () => {
    await renderApp('/recharge', createServices());

    await pressControl('Open now', 'checkbox');

    expect(getRowLabels()).toEqual([expect.stringMatching(/^Kiosk/)]);
    expect(getMapProps().scene.points).toMatchObject([{ id: 'Kiosk' }]);
  });

  test('a point is closed on a holiday, until its next usual day', async () => {
    const services = createServices();
    Object.assign(services.transitApi.records.rechargePoints[1], {
      exceptions: [{ dates: ['2026-03-04'], intervals: [] }],
      lastKnownDate: '2027-12-31',
    });

    await renderApp('/recharge', services);

    expect(getRowLabels()[0]).toBe('Kiosk, 110 meters, Closed, Opens March 11 9:00');
  });

  test('"Open now" includes a point whose hours extend past midnight', async () => {
    await renderApp('/recharge', createServices(THURSDAY_00_30));

    await pressControl('Open now', 'checkbox');

    expect(getRowLabels()).toEqual(['Night Shop, 220 meters, Open, Closes at 2:00']);
  });

  test('"Open now" removes a point at its closing time while offline', async () => {
    const { services } = await renderApp('/recharge', createServices(WEDNESDAY_19_59));
    await pressControl('Open now', 'checkbox');
    await setNetworkMode(services, 'unreachable');

    await advanceTime(90_000);

    expect(screen.getByText('No point is listed as open')).toBeVisible();
  });

  test('pressing a point on the map shows its weekly hours', async () => {
    await renderApp('/recharge', createServices());

    await act(() => getMapProps().onFeaturePress?.({ kind: 'point', id: 'Night Shop' }));

    expect(screen.getByLabelText('Wednesday, from 22:00 to 2:00')).toBeVisible();
    expect(screen.getByLabelText('Thursday to Sunday, Closed')).toBeVisible();
  });

  test('hours without a weekly pattern are shown as published', async () => {
    const services = createServices();
    services.transitApi.records.rechargePoints = [
      { ...buildPoint('Office', 41.5, null), hours: '"by appointment"' },
    ];

    await renderApp('/recharge?id=Office', services);

    expect(screen.getByText('"by appointment"')).toBeVisible();
  });

  test('"Walk there" plans a walk to the point', async () => {
    const app = await renderApp('/recharge', createServices());

    await pressControl(/^Kiosk,/);
    await pressControl('Walk there');

    expect(app.getPathname()).toBe('/plan');
    expect(app.getSearchParams()).toMatchObject({ toName: 'Kiosk', mode: 'walk' });
  });

  test("a point's detail states the length and duration of the walk along streets", async () => {
    const services = createServices();
    const leg = buildWalkLeg({ lat: 41.5, lon: -90.5 }, { lat: 41.501, lon: -90.5 }, [0, 12]);
    services.transitApi.records.plan.itineraries = [
      buildBusItinerary(FAKE_LINES[120], 0, {
        durationMin: 12,
        legs: [{ ...leg, distanceM: 900 }],
      }),
    ];

    await renderApp('/recharge?id=Kiosk', services);

    expect(await screen.findByText('900 m · 12 min walk')).toBeVisible();
  });

  test('an unreachable point shows a notice instead of a walking time', async () => {
    const services = createServices();
    const code = 'destination_outside_city';
    services.transitApi.errors.planTrip = new ApiError('refused', {
      status: 422,
      code,
      message: code,
    });

    await renderApp('/recharge?id=Kiosk', services);

    expect(await screen.findByText('We found no way to walk there')).toBeVisible();
    expect(screen.getByText('110 m in a straight line')).toBeVisible();
  });

  test('a point that needs stairs shows a notice to a step-free rider', async () => {
    const services = createServices();
    services.transitApi.records.plan = {
      itineraries: [],
      nextDepartureAt: null,
      requiresSteps: true,
    };

    await renderApp('/recharge?id=Kiosk', services);

    expect(await screen.findByText('We found no step-free way to walk there')).toBeVisible();
  });

  test('a failed walk request does not claim that there is no walk', async () => {
    const services = createServices();
    services.transitApi.errors.planTrip = new ApiError('timeout', { message: 'timeout' });

    await renderApp('/recharge?id=Kiosk', services);

    expect(screen.getByText('110 m in a straight line')).toBeVisible();
    expect(screen.queryByText(/^We found no/)).toBeNull();
  });

  test('a distant point offers a trip with every mode', async () => {
    const services = createServices();
    services.transitApi.records.rechargePoints = [buildPoint('Depot', 41.55, null)];
    const app = await renderApp('/recharge?id=Depot', services);

    await pressControl('Plan a trip here');

    expect(app.getSearchParams()).toEqual({ toName: 'Depot', toLat: '41.55', toLon: '-90.5' });
  });

  test("without a location, the list follows the map's centre and shows no distance", async () => {
    const services = createServices();
    services.locationService.setPermission('location', 'denied');
    await renderApp('/recharge', services);

    await act(() => getMapProps().onCameraIdle?.([41.51, -90.5]));

    expect(getRowLabels()[0]).toBe('Pharmacy, Hours unknown');
  });

  test('a city without recharge points shows the empty state', async () => {
    const services = createServices();
    services.transitApi.records.rechargePoints = [];

    await renderApp('/recharge', services);

    expect(screen.getByText('No recharge points yet')).toBeVisible();
  });

  test('"Refresh" replaces a cached empty list', async () => {
    const services = createServices();
    services.transitApi.records.rechargePoints = [];
    await renderApp('/recharge', services);
    services.transitApi.records.rechargePoints = [buildPoint('Kiosk', 41.501, null)];

    await pressControl('Refresh');

    expect(getRowLabels()).toEqual([expect.stringMatching(/^Kiosk/)]);
  });
});
