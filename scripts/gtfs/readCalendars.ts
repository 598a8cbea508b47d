import type { Archive } from './openArchive';
import { addUniqueId, memoize, requireDate, requireNumber } from './parseValues';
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
  indexById: Map<string, number>;
}

/** Reads the `dayCount` days from `startDay`, in days since 1970-01-01. */
export async function readCalendars(archive: Archive, startDay: number, dayCount: number): Promise<CalendarTable> {
  const table: CalendarTable = { calendars: [], indexById: new Map() };
  const parseDate = memoize((date) => requireDate('date', date));

  function addCalendar(serviceId: string): number {
    table.calendars.push(new Uint8Array(dayCount));
    return addUniqueId(table.indexById, 'service_id', serviceId);
  }

  function readWeeklyRow([serviceId, startDate, endDate, ...weekdays]: string[]): void {
    const dayFlags = table.calendars[addCalendar(serviceId)];
    const weekdayFlags = weekdays.map((value, index) => requireNumber(WEEKDAY_COLUMNS[index], value, 0, 1));
    const lastDay = Math.min(requireDate('end_date', endDate), startDay + dayCount - 1);
    for (let day = Math.max(requireDate('start_date', startDate), startDay); day <= lastDay; day++) {
      dayFlags[day - startDay] = weekdayFlags[(day + EPOCH_WEEKDAY_INDEX) % 7];
    }
  }

  function readExceptionRow([serviceId, date, exceptionType]: string[]): void {
    const dayFlags = table.calendars[table.indexById.get(serviceId) ?? addCalendar(serviceId)];
    const dayIndex = parseDate(date) - startDay;
    const isAdded = requireNumber('exception_type', exceptionType, SERVICE_ADDED, SERVICE_REMOVED) === SERVICE_ADDED;
    if (dayIndex >= 0 && dayIndex < dayCount) dayFlags[dayIndex] = isAdded ? 1 : 0;
  }

  // GTFS requires one of the two tables.
  const hasExceptions = archive.hasFile(CALENDAR_DATES_TABLE.fileName);
  if (archive.hasFile(CALENDAR_TABLE.fileName) || !hasExceptions)
    await readTable(archive, CALENDAR_TABLE, readWeeklyRow);
  if (hasExceptions) await readTable(archive, CALENDAR_DATES_TABLE, readExceptionRow);
  return table;
}
