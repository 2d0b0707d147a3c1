// The app imports this entry, so nothing here may import zod.
export * from './constants/billing';
export * from './constants/enums';
export * from './constants/limits';
