import { credentialsSchema, sessionSchema, userAccountSchema } from '@walkday/core';
import { createZodDto } from 'nestjs-zod';

export class CredentialsDto extends createZodDto(
  credentialsSchema
    // Keyboards differ in how they compose an accent. Composing can lengthen a text, so the rules
    // are checked again.
    .transform(({ email, password }) => ({
      email: email.normalize(),
      password: password.normalize(),
    }))
    .pipe(credentialsSchema)
    // PostgreSQL can't store a NUL, nor half a surrogate pair.
    .refine(({ email }) => !/[\p{Cc}\p{Cs}]/u.test(email), {
      path: ['email'],
      error: 'That email address holds a character that cannot be typed',
    }),
) {}

export class SessionDto extends createZodDto(sessionSchema) {}

export class UserAccountDto extends createZodDto(userAccountSchema) {}
