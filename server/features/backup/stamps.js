import { sql } from 'kysely';

/** For a row that an account's other devices must hear of. Hold the account's lock. */
export const NEXT_STAMP = sql`nextval('stamps')`;

export async function latestStamp(db) {
  const { rows } = await sql`select last_value from stamps`.execute(db);
  return Number(rows[0].lastValue);
}
