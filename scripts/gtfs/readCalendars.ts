import { IdTable } from './IdTable';
import type { Archive } from './openArchive';
import { memoize, requireDate, requireNumber } from './parseValues';
import { readTable } from './readTable';

const WEEKDAY_COLUMNS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const CALENDAR_TABLE = {
  fileName: 'calendar.txt',
  columns: ['service_id', 'start_date', 'end_date', ...WEEKDAY_COLUMNS],
};
const CALENDAR_DATES_TABLE = { fileName: 'calendar_dates.txt', columns: ['service_id', 'date', 'exception_type'] };
const SERVICE_ADDED = 1;
const SERVICE_REMOVED = 2;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

export interface CalendarTable {
  /** One flag for each day from `startDay` on. */
  calendars: Uint8Array[];
  serviceIds: IdTable;
}

/** Reads the `dayCount` days from `startDay`, in days since 1970-01-01. */
export async function readCalendars(archive: Archive, startDay: number, dayCount: number): Promise<CalendarTable> {
  const table: CalendarTable = { calendars: [], serviceIds: new IdTable('service_id') };
  const parseDate = memoize((date) => requireDate('date', date));

  const getDayFlags = (index: number): Uint8Array => (table.calendars[index] ??= new Uint8Array(dayCount));

  const getServiceIndex = memoize((serviceId) => table.serviceIds.addId(serviceId));

  function readWeeklyRow([serviceId, startDate, endDate, ...weekdays]: string[]): void {
    const dayFlags = getDayFlags(table.serviceIds.addUniqueId(serviceId));
    const weekdayFlags = weekdays.map((value, index) => requireNumber(WEEKDAY_COLUMNS[index], value, 0, 1));
    const lastDay = Math.min(requireDate('end_date', endDate), startDay + dayCount - 1);
    for (let day = Math.max(requireDate('start_date', startDate), startDay); day <= lastDay; day++) {
      dayFlags[day - startDay] = weekdayFlags[(day + EPOCH_WEEKDAY_INDEX) % 7];
    }
  }

  function readExceptionRow([serviceId, date, exceptionType]: string[]): void {
    const dayFlags = getDayFlags(getServiceIndex(serviceId));
    const dayIndex = parseDate(date) - startDay;
    const isAdded = requireNumber('exception_type', exceptionType, SERVICE_ADDED, SERVICE_REMOVED) === SERVICE_ADDED;
    if (dayIndex >= 0 && dayIndex < dayCount) dayFlags[dayIndex] = isAdded ? 1 : 0;
  }

  // GTFS requires one of the two tables.
  const hasExceptions = archive.hasFile(CALENDAR_DATES_TABLE.fileName);
  if (archive.hasFile(CALENDAR_TABLE.fileName) || !hasExceptions) {
    await readTable(archive, CALENDAR_TABLE, readWeeklyRow);
  }
  if (hasExceptions) await readTable(archive, CALENDAR_DATES_TABLE, readExceptionRow);
  return table;
}
