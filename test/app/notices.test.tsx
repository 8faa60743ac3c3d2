import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../dev/fakes/fake-city';
import { buildNotice } from '../../dev/fakes/fake-notices';
import { pressControl, renderWithRecords } from '../support/render-app';

const NOTICE_LABEL = 'Delays: Heavy traffic near the stadium';
const PLATFORM_CHANGE = {
  from: { stopId: 'one', name: 'Central', platformCode: '1' },
  to: { stopId: 'two', name: 'Central', platformCode: '2' },
};

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

describe('notices', () => {
  test('Alerts lists a notice with its effect and line', async () => {
    await renderWithRecords('/alerts', () => ({ notices: [buildNotice()] }));

    expect(queryButton(/^Delays, Line 120\. Heavy traffic/)).toBeOnTheScreen();
  });

  test('a notice without a start shows no date', async () => {
    const start = new Date(0).toISOString();
    await renderWithRecords('/alerts', () => ({ notices: [buildNotice({ start })] }));

    expect(queryButton(/stadium\. Until further notice$/)).toBeOnTheScreen();
  });

  test('a notice opens its link', async () => {
    const url = 'https://transit.example/traffic';
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderWithRecords('/alerts/notice-1', () => ({ notices: [buildNotice({ url })] }));

    await pressControl(/^More information/);

    expect(openUrl).toHaveBeenCalledWith(url);
  });

  test('a link that no app opens is reported', async () => {
    const url = 'https://transit.example/traffic';
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles the URL'));
    await renderWithRecords('/alerts/notice-1', () => ({ notices: [buildNotice({ url })] }));

    await pressControl(/^More information/);

    expect(screen.getByText('The link didn’t open')).toBeOnTheScreen();
  });

  for (const path of ['/lines/120', '/stops/4512']) {
    test(`${path} shows a notice about line 120`, async () => {
      await renderWithRecords(path, () => ({ notices: [buildNotice()] }));

      expect(queryButton(NOTICE_LABEL)).toBeOnTheScreen();
    });
  }

  test('a stop omits a notice about another stop of its line', async () => {
    const selectors = [{ lineId: '120', stopId: 'elsewhere' }];
    await renderWithRecords('/stops/4512', () => ({ notices: [buildNotice({ selectors })] }));

    expect(queryButton(NOTICE_LABEL)).toBeNull();
  });
});

describe('an arrival row', () => {
  test('says that the next vehicle is an extra trip', async () => {
    await renderWithRecords('/stops/4512', () => ({
      arrivals: [buildArrival(FAKE_LINES[120], 5, { isAdded: true })],
    }));

    expect(queryButton(/^Line 120.*Extra trip/)).toBeOnTheScreen();
  });

  test('names the platform to which a vehicle has moved', async () => {
    const platformChange = {
      ...PLATFORM_CHANGE,
      from: { ...PLATFORM_CHANGE.from, stopId: '4512' },
    };
    await renderWithRecords('/stops/4512', () => ({
      arrivals: [
        buildArrival(FAKE_LINES[120], 5, { stopId: '4512', status: 'skipped', platformChange }),
      ],
    }));

    expect(
      queryButton(/Platform change: the 9:46 departure leaves from platform 2/i),
    ).toBeOnTheScreen();
  });
});
