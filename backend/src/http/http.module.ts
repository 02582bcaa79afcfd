import { Global, Module } from '@nestjs/common';
import { Settings } from '../settings/settings';
import { HttpClient } from './http-client';

@Global()
@Module({
  providers: [
    {
      provide: HttpClient,
      inject: [Settings],
      useFactory: (settings: Settings) => new HttpClient(settings),
    },
  ],
  exports: [HttpClient],
})
export class HttpModule {}
