export * from './myArea';
export * from './security';
