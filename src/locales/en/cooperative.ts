export * from './calendar';
export * from './externalContent';
export * from './program';
