const SAVEPOINT_STATEMENTS = new Map([
  ['BEGIN', 'SAVEPOINT service_call'],
  ['COMMIT', 'RELEASE SAVEPOINT service_call'],
  ['ROLLBACK', 'ROLLBACK TO SAVEPOINT service_call'],
]);

/** Returns a pool whose transactions nest inside the one that is open on `client`. */
export function createSavepointPool(client) {
  function executeSql(statement, values) {
    return client.query(SAVEPOINT_STATEMENTS.get(statement) ?? statement, values);
  }

  return { query: executeSql, connect: async () => ({ query: executeSql, release() {} }) };
}
