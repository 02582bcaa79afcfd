export * from './TabPage';
