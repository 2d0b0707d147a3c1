import { tokenize } from 'linkifyjs';

/** Excludes other schemes, and bare domains, which a missing space produces ("at 7.be early"). */
const WEB_LINK_PATTERN = /^(https?:\/\/|www\.)/i;

interface TextSegment {
  text: string;
  /** Set when the segment is an http or https link. */
  url?: string;
}

export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map(token => {
    const { type, value, href } = token.toObject('https');
    return type === 'url' && WEB_LINK_PATTERN.test(value)
      ? { text: value, url: href }
      : { text: value };
  });
}
