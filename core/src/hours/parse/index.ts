export * from './parseOpeningHours';
