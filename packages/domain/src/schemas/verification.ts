import { z } from 'zod';

import { idSchema, pageQuerySchema, timestampSchema, uploadUrlSchema } from './common';
import { reasonSchema } from './reason';
import { publicUserSchema } from './user';

export const IDENTITY_IMAGE_LONG_EDGE_PX = 1600;

export const IDENTITY_IMAGE_TYPES = ['front', 'back', 'selfie'] as const;
export type IdentityImageType = (typeof IDENTITY_IMAGE_TYPES)[number];

export const REJECTION_REASONS = [
  'unreadable',
  'name_mismatch',
  'face_mismatch',
  'invalid_document',
] as const;

const verificationStatusSchema = z.enum(['pending', 'approved', 'rejected']);
const storedImageUrlSchema = z.string().nullable().describe('Null once the image has been deleted');

export const verificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    user: publicUserSchema,
    frontUrl: storedImageUrlSchema,
    backUrl: storedImageUrlSchema,
    selfieUrl: storedImageUrlSchema,
    status: verificationStatusSchema,
    reason: z.string().nullable(),
    reviewedBy: idSchema.nullable().describe('Shown to reviewers only'),
    createdAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;

export const ownVerificationSchema = z.object({ verification: verificationSchema.nullable() });
export type OwnVerification = z.infer<typeof ownVerificationSchema>;

export const newVerificationSchema = z.object({
  frontUrl: uploadUrlSchema,
  backUrl: uploadUrlSchema,
  selfieUrl: uploadUrlSchema,
});
export type NewVerification = z.infer<typeof newVerificationSchema>;

export const rejectionSchema = z.object({
  reason: reasonSchema.describe(`Free text, or one of: ${REJECTION_REASONS.join(', ')}`),
});

export const verificationQuerySchema = pageQuerySchema.extend({
  status: verificationStatusSchema.default('pending'),
});
export type VerificationQuery = z.infer<typeof verificationQuerySchema>;
