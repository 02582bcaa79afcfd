import { sessionSchema, userAccountSchema, type Credentials } from '@walkday/core';
import { z } from 'zod';
import { request } from './client';

export type SignInMode = 'login' | 'register';

export const openSession = (mode: SignInMode, credentials: Credentials) =>
  request(sessionSchema, { method: 'post', url: `/auth/${mode}`, data: credentials });

export const fetchOwnAccount = () => request(userAccountSchema, { url: '/auth/me' });

// Only an empty answer counts, so that a captive portal's page doesn't pass for a deletion.
export const deleteOwnAccount = () => request(z.literal(''), { method: 'delete', url: '/auth/me' });
