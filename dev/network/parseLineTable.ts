import { getCategory } from './categories';
import { getLineStop } from './lineStops';
import type { Line } from './types';

function parseLineRow(row: string): Line {
  const [label, headway, outboundMinute, inboundMinute, route] = row.split('|').map((column) => column.trim());
  const [categoryName, number = ''] = label.split(' ');
  return {
    category: getCategory(categoryName),
    number,
    headwayMinutes: Number(headway),
    outboundMinute: Number(outboundMinute),
    inboundMinute: Number(inboundMinute),
    stops: route.split(' > ').map(getLineStop),
  };
}

/** Each row of `table` is `category number | headwayMinutes | outboundMinute | inboundMinute | stop > stop > ...`. */
export function parseLineTable(table: string): Line[] {
  return table.trim().split('\n').map(parseLineRow);
}
