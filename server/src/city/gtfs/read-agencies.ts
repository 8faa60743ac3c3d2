import { getItem } from '@ochava/engine/common/get-item.ts';

import { type GtfsFeed, readTable } from './read-table.ts';

const AGENCY_TABLE = {
  fileName: 'agency.txt',
  requiredColumns: ['agency_timezone'],
  optionalColumns: ['agency_id'],
} as const;

interface Agencies {
  /** The first agency's time zone; GTFS requires all agencies of a feed to have the same one. */
  readonly timeZone: string;
  /** The first agency's id, which applies to a route without `agency_id`. It may be empty. */
  readonly defaultAgencyId: string;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export async function readAgencies(feed: GtfsFeed): Promise<Agencies> {
  const agencies: Agencies[] = [];
  await readTable(feed, AGENCY_TABLE, (row, columns) => {
    const timeZone = row.getId(columns.agency_timezone);
    if (!isTimeZone(timeZone)) row.rejectValue(columns.agency_timezone, 'is not an IANA time zone');
    agencies.push({ timeZone, defaultAgencyId: row.getText(columns.agency_id) });
  });
  return getItem(agencies, 0);
}
