import {
  createParamDecorator,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { UserAccount } from '@walkday/core';
import type { Request } from 'express';
import { z } from 'zod';
import { AccountsService } from './accounts.service';

type SignedInRequest = Request & { user?: UserAccount };

const claimsSchema = z.object({ sub: z.uuid() });

/** Lets a request through when its bearer token is ours and its account still exists. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly jwt: JwtService,
    private readonly accounts: AccountsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) {
      throw new UnauthorizedException('Sign in first');
    }
    const user = await this.accounts.find(this.uidIn(token));
    if (!user) {
      throw new UnauthorizedException('This account no longer exists');
    }
    request.user = user;
    return true;
  }

  private uidIn(token: string): string {
    try {
      return claimsSchema.parse(this.jwt.verify(token)).sub;
    } catch (cause) {
      throw new UnauthorizedException('The session has ended. Sign in again.', { cause });
    }
  }
}

export const SignedInUser = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<SignedInRequest>().user,
);
