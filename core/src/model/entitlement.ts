import { z } from 'zod';
import { timestampSchema, type Instant } from './primitives';

export const BILLING_PERIODS = ['monthly', 'annual'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: z.enum(BILLING_PERIODS).nullable(),
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_LIKES_PER_DAY = 10;
export const FREE_GUIDED_STOPS = 2;

export function isEntitled({ pro, expiresAt }: Entitlement, now: Instant): boolean {
  return pro && (expiresAt === null || Date.parse(expiresAt) > now);
}
