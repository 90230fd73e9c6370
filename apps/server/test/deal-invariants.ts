import type { Pool } from 'pg';

/** Each query selects the rows that violate the invariant that it is named after. */
const VIOLATION_QUERIES = {
  'a listing is in at most one reservation that is open or completed': `
    SELECT FROM reservation_items JOIN reservations ON reservations.id = reservation_id
    WHERE outcome IS NULL OR outcome = 'completed'
    GROUP BY reservation_items.listing_id HAVING count(*) > 1`,

  'an item is open exactly while its reservation is': `
    SELECT FROM reservation_items JOIN reservations ON reservations.id = reservation_id
    WHERE is_open <> (outcome IS NULL)`,

  'the status and deadline of a listing agree with its reservation': `
    SELECT FROM listings LEFT JOIN (
      SELECT reservation_items.listing_id AS item_id, id, outcome, reserved_until
      FROM reservation_items JOIN reservations ON reservations.id = reservation_id
      WHERE outcome IS NULL OR outcome = 'completed'
    ) deal ON deal.item_id = listings.id
    WHERE CASE
      WHEN deal.id IS NULL THEN status IN ('reserved', 'sold')
      WHEN deal.outcome = 'completed' THEN status NOT IN ('sold', 'deleted')
      ELSE status <> 'reserved' OR (reservation_id, listings.reserved_until) <> (deal.id, deal.reserved_until)
    END`,

  'a buyer has at most one pending offer on a listing': `
    SELECT FROM offers WHERE status = 'pending' GROUP BY listing_id, buyer_id HAVING count(*) > 1`,

  'a pending offer involves active or reserved listings only': `
    SELECT FROM offers JOIN offer_items ON offer_id = offers.id JOIN listings ON listings.id = offer_items.listing_id
    WHERE offers.status = 'pending' AND listings.status NOT IN ('active', 'reserved')`,

  'members wait on reserved listings only, and never for their own reservation': `
    SELECT FROM waitlist_entries JOIN listings ON listings.id = waitlist_entries.listing_id
    LEFT JOIN reservations ON reservations.id = listings.reservation_id
    WHERE status <> 'reserved' OR user_id IN (reservations.seller_id, reservations.buyer_id)`,

  'the counters of a user equal the history': `
    SELECT FROM users
    WHERE completed_deals <> (
        SELECT count(*) FROM reservations WHERE outcome = 'completed' AND users.id IN (seller_id, buyer_id))
      OR cancelled_deals <> (SELECT count(*) FROM reservations WHERE outcome = 'released' AND closed_by = users.id)
      OR (rating_count, rating_sum) <> (
        SELECT count(*), coalesce(sum(stars), 0) FROM reviews WHERE target_id = users.id)`,
};

/** Resolves with the names of the violated invariants. One statement checks them all, on one snapshot. */
export async function listViolatedDealInvariants(pool: Pool) {
  const checks = Object.entries(VIOLATION_QUERIES).map(
    ([name, query]) => `SELECT '${name}' AS name WHERE EXISTS (${query})`,
  );
  const { rows } = await pool.query(checks.join(' UNION ALL '));
  return rows.map(row => row.name);
}
