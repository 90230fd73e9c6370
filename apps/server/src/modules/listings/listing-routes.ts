import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
} from '@tebdila/domain/schemas/common';
import {
  listingCountsSchema,
  listingSchema,
  ownListingSchema,
  ownListingsQuerySchema,
} from '@tebdila/domain/schemas/listing';
import { listingDetailSchema } from '@tebdila/domain/schemas/listing-detail';
import { listingChangesSchema, newListingSchema } from '@tebdila/domain/schemas/listing-input';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { countListingsByStatus } from './listing-queries';
import { getListingDetail, listMemberListings, listOwnListings } from './listing-read-operations';
import {
  archiveListing,
  deleteListing,
  editListing,
  publishListing,
  republishListing,
} from './listing-write-operations';

export function registerListingRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/listings',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Publish a listing',
        body: newListingSchema,
        response: { 200: listingDetailSchema, 201: listingDetailSchema },
      },
    },
    async (request, reply) => {
      const { listing, isCreated } = await publishListing(context, getViewer(request).userId, request.body);
      return reply.code(isCreated ? 201 : 200).send(listing);
    },
  );

  app.get(
    '/listings/:id',
    {
      config: { access: 'public' },
      schema: { summary: 'Get a listing', params: idParamsSchema, response: { 200: listingDetailSchema } },
    },
    request => getListingDetail(context, request.viewer?.userId ?? null, request.params.id),
  );

  app.patch(
    '/listings/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Edit an active or archived listing',
        params: idParamsSchema,
        body: listingChangesSchema,
        response: { 200: listingDetailSchema },
      },
    },
    request =>
      editListing(
        context,
        { sellerId: getViewer(request).userId, listingId: request.params.id },
        request.body,
      ),
  );

  app.post(
    '/listings/:id/archive',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Archive a listing',
        params: idParamsSchema,
        response: { 200: listingDetailSchema },
      },
    },
    request => archiveListing(context, { sellerId: getViewer(request).userId, listingId: request.params.id }),
  );

  app.post(
    '/listings/:id/republish',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Republish an archived listing',
        params: idParamsSchema,
        response: { 200: listingDetailSchema },
      },
    },
    request =>
      republishListing(context, { sellerId: getViewer(request).userId, listingId: request.params.id }),
  );

  app.delete(
    '/listings/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Delete a listing', params: idParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteListing(context, { sellerId: getViewer(request).userId, listingId: request.params.id });
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/me/listings',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List own listings, newest first',
        querystring: ownListingsQuerySchema,
        response: { 200: createPageSchema(ownListingSchema) },
      },
    },
    request => listOwnListings(context, getViewer(request).userId, request.query),
  );

  app.get(
    '/me/listing-counts',
    {
      config: { access: 'account' },
      schema: { summary: 'Count own listings by status', response: { 200: listingCountsSchema } },
    },
    request => countListingsByStatus(context, getViewer(request).userId),
  );

  app.get(
    '/users/:id/listings',
    {
      config: { access: 'public' },
      schema: {
        summary: "List a member's active and reserved listings, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(listingSchema) },
      },
    },
    ({ viewer, params, query }) =>
      listMemberListings(context, viewer?.userId ?? null, { ...query, sellerId: params.id }),
  );
}
