import { z } from 'zod';
import { MAX_PAGE_SIZE, timestampSchema, uuidSchema } from './primitives.ts';

/** Crockford's base 32, which omits the letters that look like digits. */
export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 10;

export const linkRoleSchema = z.enum(
  ['technician', 'org_manager'],
  'Choose a technician or an organisation.',
);
export type LinkRole = z.infer<typeof linkRoleSchema>;

export const vineyardIdsSchema = z
  .array(uuidSchema, 'Choose at least one vineyard.')
  .min(1)
  .max(MAX_PAGE_SIZE, `Choose at most ${MAX_PAGE_SIZE} vineyards.`)
  .overwrite((ids) => [...new Set(ids)]);

export const invitationInputSchema = z.object({
  role: linkRoleSchema,
  /** Null covers all of the grower's vineyards, including later ones. */
  vineyard_ids: vineyardIdsSchema.nullable().default(null),
});
export type InvitationInput = z.input<typeof invitationInputSchema>;

export const invitationSchema = z.object({
  id: uuidSchema,
  role: linkRoleSchema,
  vineyard_ids: z.array(uuidSchema).nullable(),
  expires_at: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** The server stores only a hash, so `code` is returned once. */
export const createdInvitationSchema = invitationSchema.extend({ code: z.string() });
export type CreatedInvitation = z.infer<typeof createdInvitationSchema>;

export function normalizeInvitationCode(typedCode: string): string {
  return typedCode
    .toUpperCase()
    .replace(/[\s–-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const redemptionSchema = z.object({
  code: z
    .string('Enter the invitation code.')
    .overwrite(normalizeInvitationCode)
    .length(INVITATION_CODE_LENGTH, `The code has ${INVITATION_CODE_LENGTH} letters and digits.`),
});
export type Redemption = z.input<typeof redemptionSchema>;

export const linkSchema = z.object({
  id: uuidSchema,
  role: linkRoleSchema,
  grower_id: uuidSchema,
  grower_name: z.string(),
  user_id: uuidSchema,
  user_name: z.string(),
  all_vineyards: z.boolean(),
  vineyard_count: z.int(),
  area_ha: z.number(),
  granted_at: timestampSchema,
});
export type Link = z.infer<typeof linkSchema>;
