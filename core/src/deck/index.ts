export * from './cap';
export * from './completion';
export * from './dayBeingPlanned';
export * from './decisionLog';
export * from './filters';
export * from './hand';
export * from './order';
export * from './shortlist';
