export * from './ConfirmSheet';
