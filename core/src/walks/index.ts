export * from './planWalks';
