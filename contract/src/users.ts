import { z } from 'zod';
import { alarmFamilySchema } from './models.ts';
import { nameSchema, timestampSchema, uuidSchema } from './primitives.ts';
import { unitSystemSchema } from './units.ts';

export const SIGN_IN_CODE_LENGTH = 6;

const roleSchema = z.enum(['grower', 'technician', 'org_manager'], 'Choose a role.');
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  grower: 'Grower',
  technician: 'Technician',
  org_manager: 'Organisation',
};

export const userSchema = z.object({
  id: uuidSchema,
  email: z.string(),
  /** Null until the first-time role choice. */
  role: roleSchema.nullable(),
  display_name: z.string(),
  units: unitSystemSchema,
  notifications: z.record(alarmFamilySchema, z.boolean()),
  created_at: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const emailSchema = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .regex(z.regexes.email, 'Enter a valid e-mail address.');

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.input<typeof codeRequestSchema>;

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the code from the e-mail.')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `The code has ${SIGN_IN_CODE_LENGTH} digits.`,
    ),
});
export type SessionRequest = z.input<typeof sessionRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const roleRequestSchema = z.object({ role: roleSchema, display_name: nameSchema });
export type RoleRequest = z.input<typeof roleRequestSchema>;
