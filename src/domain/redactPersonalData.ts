const PERSONAL_DATA_PATTERNS = {
  // A serialized request or frame holds users' text in double quotes.
  quotedText: /"(?:[^"\\]|\\.)*"/g,
  emailAddress: /[^\s@]+@[^\s@]+/g,
  queryString: /\?\S+/g,
  jsonWebToken: /eyJ[\w.-]+/g,
  // A session token has 43 characters. A UUID has 36, and is kept.
  sessionToken: /[\w-]{40,}/g,
  coordinate: /-?\b\d{1,3}\.\d+/g,
};

/** Removes the values that must not reach a crash report from an error message or a URL. */
export function redactPersonalData(text: string): string {
  return Object.values(PERSONAL_DATA_PATTERNS).reduce(
    (redactedText, pattern) => redactedText.replace(pattern, '[redacted]'),
    text,
  );
}
