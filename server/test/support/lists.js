import { requestAs } from './server.js';

export function getIds(rows) {
  return rows.map(({ id }) => id);
}

/** Calls `createRow` `rowCount` times, one after another, so that the rows have a known order. */
export async function createRows(rowCount, createRow) {
  const rows = [];
  for (let index = 0; index < rowCount; index += 1) {
    rows.push(await createRow());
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
