export * from './fuelRequests';
export * from './fundRequests';
export * from './memberRequests';
export * from './updateRequests';
