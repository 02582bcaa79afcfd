export * from './DayMeter';
