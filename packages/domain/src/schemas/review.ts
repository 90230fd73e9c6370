import { z } from 'zod';

import { MAX_REVIEW_COMMENT_LENGTH, MAX_REVIEW_STARS } from '../limits';
import { idSchema, timestampSchema, userTextSchema } from './common';
import { publicUserSchema } from './user';

export const reviewSchema = z
  .object({
    id: idSchema,
    listingId: idSchema,
    authorId: idSchema,
    author: publicUserSchema,
    targetId: idSchema,
    stars: z.int(),
    comment: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

export const reviewFormSchema = z.object({
  stars: z.int('stars_required').min(1, 'stars_required').max(MAX_REVIEW_STARS, 'stars_required'),
  comment: userTextSchema.max(MAX_REVIEW_COMMENT_LENGTH, 'comment_too_long'),
});

export const newReviewSchema = reviewFormSchema.extend({
  listingId: idSchema,
  comment: reviewFormSchema.shape.comment.nullish(),
});
export type NewReview = z.infer<typeof newReviewSchema>;
