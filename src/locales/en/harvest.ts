export * from './grainStock';
export * from './reception';
export * from './tickets';
