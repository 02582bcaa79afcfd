import { Module } from '@nestjs/common';
import { HttpClient } from '../http/http-client';
import { Settings } from '../settings/settings';
import { MatrixService } from './matrix.service';
import { RouteController } from './route.controller';
import { RouteService } from './route.service';
import { StreetRouter } from './street-router';
import { EmbeddedValhalla } from './valhalla/embedded-valhalla';
import { RemoteValhalla } from './valhalla/remote-valhalla';
import { Valhalla } from './valhalla/valhalla';

@Module({
  controllers: [RouteController],
  providers: [
    {
      provide: Valhalla,
      inject: [Settings, HttpClient],
      useFactory: ({ valhallaUrl, dataDir }: Settings, http: HttpClient) =>
        valhallaUrl ? new RemoteValhalla(valhallaUrl, http) : new EmbeddedValhalla(dataDir),
    },
    StreetRouter,
    RouteService,
    MatrixService,
  ],
})
export class RouteModule {}
