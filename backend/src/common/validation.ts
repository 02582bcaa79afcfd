import { BadRequestException } from '@nestjs/common';
import { createZodValidationPipe } from 'nestjs-zod';
import type { ZodError } from 'zod';

const MAX_FAULTS_SHOWN = 10;

function toFault({ code, path, message }: ZodError['issues'][number]): [string, string] {
  // Most often the header is missing, so the body was never read.
  return code === 'invalid_type' && path.length === 0
    ? ['body', 'Send a JSON object, with Content-Type: application/json']
    : [path.join('.') || 'body', message];
}

export class InvalidInputException extends BadRequestException {
  readonly fields: Record<string, string>;

  constructor({ issues }: ZodError) {
    const faults = issues.slice(0, MAX_FAULTS_SHOWN).map(toFault);
    super(faults.map(fault => fault.join(': ')).join('; '));
    this.fields = Object.fromEntries(faults);
  }
}

/** Checks each body, query or parameter whose type was made by `createZodDto(schema)`. */
export const ValidationPipe = createZodValidationPipe({
  createValidationException: error => new InvalidInputException(error as ZodError),
});
