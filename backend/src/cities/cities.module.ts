import { Module } from '@nestjs/common';
import { WikiModule } from '../wiki/wiki.module';
import { CitiesController } from './cities.controller';
import { CitiesService } from './cities.service';
import { LocalNames } from './local-names';

@Module({
  imports: [WikiModule],
  controllers: [CitiesController],
  providers: [CitiesService, LocalNames],
  exports: [CitiesService],
})
export class CitiesModule {}
