export * from './DayPickerSheet';
