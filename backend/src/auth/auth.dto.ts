import { credentialsSchema, sessionSchema, userAccountSchema } from '@walkday/core';
import { createZodDto } from 'nestjs-zod';

export class CredentialsDto extends createZodDto(credentialsSchema) {}

export class SessionDto extends createZodDto(sessionSchema) {}

export class UserAccountDto extends createZodDto(userAccountSchema) {}
