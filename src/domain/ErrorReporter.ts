/** Receives errors that the app cannot handle or show. */
export interface ErrorReporter {
  reportError: (error: unknown) => void;
}
