import { BadRequestException } from '@nestjs/common';
import { createZodValidationPipe } from 'nestjs-zod';
import type { ZodError } from 'zod';

const MAX_FAULTS_SHOWN = 10;

export class InvalidInputException extends BadRequestException {
  readonly fields: Record<string, string>;

  constructor({ issues }: ZodError) {
    const faults = issues
      .slice(0, MAX_FAULTS_SHOWN)
      .map(({ path, message }) => [path.join('.') || 'body', message] as const);
    super(faults.map(fault => fault.join(': ')).join('; '));
    this.fields = Object.fromEntries(faults);
  }
}

/** Checks each body, query or parameter whose type was made by `createZodDto(schema)`. */
export const ValidationPipe = createZodValidationPipe({
  createValidationException: error => new InvalidInputException(error as ZodError),
});
