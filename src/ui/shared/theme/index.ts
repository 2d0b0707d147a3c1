export { AVATAR_COLORS, TONES, type ColorName, type Tone } from './colors';
export * from './scales';
export * from './theme';
