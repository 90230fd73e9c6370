import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row for each 6-character cell that has held a listing.
    CREATE TABLE geohash_cells (
      geohash text COLLATE "C",
      lat float8 NOT NULL,
      lng float8 NOT NULL,
      PRIMARY KEY (geohash) INCLUDE (lat, lng)
    );
  `.execute(database);
}
