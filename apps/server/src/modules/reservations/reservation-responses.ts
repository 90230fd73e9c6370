import { getOtherPartyId } from '@tebdila/domain/offer-rules';
import type { Reservation } from '@tebdila/domain/schemas/reservation';

import type { Context } from '../../context';
import { createLookup } from '../../database/lookup';
import { loadListingSummaries } from '../listings/listing-responses';
import { loadPublicUsers } from '../users/user-responses';
import { listReservationFlags, type ReservationRow } from './reservation-queries';

export async function buildReservations(
  context: Context,
  viewerId: string,
  rows: ReservationRow[],
): Promise<Reservation[]> {
  const reservationIds = rows.map(row => row.id);
  const listingIds = rows.map(row => row.listingId);
  const otherPartyIds = rows.map(row => getOtherPartyId(row, viewerId));
  const getFlags = createLookup(
    'reservations',
    await listReservationFlags(context, viewerId, reservationIds),
  );
  const getListing = await loadListingSummaries(context, listingIds);
  const getUser = await loadPublicUsers(context, otherPartyIds);
  return rows.map(row => ({
    ...row,
    ...getFlags(row.id),
    listing: getListing(row.listingId),
    otherMember: getUser(getOtherPartyId(row, viewerId)),
    createdAt: row.createdAt.toISOString(),
    reservedUntil: row.reservedUntil.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  }));
}

export async function buildReservation(
  context: Context,
  viewerId: string,
  row: ReservationRow,
): Promise<Reservation> {
  const getReservation = createLookup('reservations', await buildReservations(context, viewerId, [row]));
  return getReservation(row.id);
}
