import { HttpException, HttpStatus } from '@nestjs/common';
import { rateLimit, type Options } from 'express-rate-limit';

/** Counts by client address unless told otherwise, in this instance's memory. */
export const limitPerMinute = (limit: number, what: string, options: Partial<Options> = {}) =>
  rateLimit({
    limit,
    windowMs: 60_000,
    standardHeaders: false,
    legacyHeaders: false,
    // Its checks would warn of a forwarding header, which is rightly ignored until a proxy is trusted.
    validate: false,
    handler: (_request, response, next) => {
      response.set('Retry-After', '60');
      const message = `Too many ${what}. Try again in a minute.`;
      next(new HttpException(message, HttpStatus.TOO_MANY_REQUESTS));
    },
    ...options,
  });
