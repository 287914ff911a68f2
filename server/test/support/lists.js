import { setTimeout as sleep } from 'node:timers/promises';
import { requestAs } from './server.js';

// Timestamps have millisecond precision, and a list orders equal ones by their random ids.
const MIN_ROW_INTERVAL_MS = 2;

export function getIds(rows) {
  return rows.map(({ id }) => id);
}

/** Calls `createRow` `rowCount` times, sequentially, so that the rows have a known order. */
export async function createRows(rowCount, createRow) {
  const rows = [];
  for (let index = 0; index < rowCount; index += 1) {
    const [row] = await Promise.all([createRow(), sleep(MIN_ROW_INTERVAL_MS)]);
    rows.push(row);
  }
  return rows;
}

export async function getResource(user, path, params = {}) {
  const response = await requestAs(user).get(path).query(params).expect(200);
  return response.body;
}

/** Returns the items of every page, from `params.cursor` if it is set. */
export async function listAllItems(user, path, params) {
  const { items, nextCursor } = await getResource(user, path, params);
  if (!nextCursor) {
    return items;
  }
  return [...items, ...(await listAllItems(user, path, { ...params, cursor: nextCursor }))];
}
