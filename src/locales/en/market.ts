export * from './marketInformation';
export * from './surplus';
