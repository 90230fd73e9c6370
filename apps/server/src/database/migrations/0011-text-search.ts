import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- GIN looks up keys, not ranges, so a price is indexed by its bucket. Each power of ten has ten buckets.
    CREATE FUNCTION get_price_bucket(price_dzd integer) RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN floor(10 * log(greatest(price_dzd, 1)));

    DROP INDEX listings_feed_by_text;
    CREATE INDEX listings_feed_by_text
      ON listings USING gin (search_terms, geohash_prefixes, category, (ARRAY[get_price_bucket(price_dzd)]))
      WITH (fastupdate = off) WHERE status IN ('active', 'reserved');

    -- A search reads this sample first, to estimate how many listings its words match.
    CREATE INDEX listings_feed_sample ON listings USING gin (search_terms, category)
      WITH (fastupdate = off) WHERE status IN ('active', 'reserved') AND id % 128 = 0;
  `.execute(database);
}
