export const CLOSE_CODES = {
  /** The server cannot deliver events at the moment. The client reconnects and refetches. */
  tryAgainLater: 1013,
  unauthorized: 4401,
};
