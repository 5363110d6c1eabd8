export * from './commitments';
export * from './reservations';
export * from './statement';
export * from './transfers';
