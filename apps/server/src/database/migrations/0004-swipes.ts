import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE favourites (
      user_id bigint NOT NULL REFERENCES users,
      listing_id bigint NOT NULL REFERENCES listings,
      saved_price_dzd integer NOT NULL,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, listing_id)
    );
    CREATE INDEX ON favourites (user_id, created_at DESC, listing_id DESC);
    CREATE INDEX ON favourites (listing_id);

    -- Frequent vacuums keep the visibility map current, which the feed's index-only scan needs.
    CREATE TABLE hides (
      user_id bigint NOT NULL REFERENCES users,
      listing_id bigint NOT NULL REFERENCES listings,
      until timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, listing_id) INCLUDE (until)
    ) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
    CREATE INDEX ON hides (until);
  `.execute(database);
}
