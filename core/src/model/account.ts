import { z } from 'zod';
import { timestampSchema } from './primitives';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores what lies beyond, so a longer password is refused rather than cut. */
export const MAX_PASSWORD_BYTES = 72;

/** The rules of the sign-in form and of the server. Keyboards differ in how they compose accents. */
export const credentialsSchema = z.object({
  email: z
    .string('Enter your email address')
    .trim()
    .toLowerCase()
    .normalize()
    .max(254, 'That email address is too long')
    // PostgreSQL can't store a NUL, nor half a surrogate pair.
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'That email address holds a character that cannot be typed')
    .pipe(
      z.email({
        pattern: z.regexes.unicodeEmail,
        error: 'Enter an email address like name@example.com',
      }),
    ),
  password: z
    .string('Enter your password')
    .normalize()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .refine(
      password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
      `Use a password of at most ${MAX_PASSWORD_BYTES} bytes`,
    ),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const userAccountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
});
export type UserAccount = z.infer<typeof userAccountSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userAccountSchema });
export type Session = z.infer<typeof sessionSchema>;
