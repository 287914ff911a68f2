// Each function inserts rows "`textPrefix` 1" to "`textPrefix` `rowCount`", oldest first, in one
// statement. It creates no notification and no search document.
import { executeSql } from './database';

export function insertQueries({ author, rowCount, textPrefix }) {
  return executeSql(
    `INSERT INTO queries (id, author_id, title, body, care_setting, created_at)
     SELECT gen_random_uuid(), $1, $2 || ' ' || number, 'The body of an inserted query.', 'primary',
       now() - make_interval(secs => $3::integer - number + 1)
     FROM generate_series(1, $3::integer) number`,
    [author.id, textPrefix, rowCount],
  );
}

export function insertReplies({ query, author, rowCount, textPrefix }) {
  return executeSql(
    `INSERT INTO replies (id, query_id, author_id, author_profession, body, created_at)
     SELECT gen_random_uuid(), $1, $2, $3, $4 || ' ' || number,
       now() - make_interval(secs => $5::integer - number + 1)
     FROM generate_series(1, $5::integer) number`,
    [query.id, author.id, author.profession, textPrefix, rowCount],
  );
}
