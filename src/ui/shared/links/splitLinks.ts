import { tokenize } from 'linkifyjs';

/** Excludes other schemes, and bare domains, which a missing space produces ("at 7.be early"). */
const WEB_LINK_PATTERN = /^(https?:\/\/|www\.)/i;
/** Typographic punctuation and emoji, which linkifyjs would include in a URL's path. */
const LINK_BOUNDARY_PATTERN = /([‘’“”«»…—。，\u2600-\u27BF\u{1F000}-\u{1FAFF}])/u;

interface TextSegment {
  text: string;
  /** Set when the segment is an http or https link. */
  url?: string;
}

export function splitLinks(text: string): TextSegment[] {
  const tokens = text.split(LINK_BOUNDARY_PATTERN).flatMap(part => tokenize(part));
  return tokens.map(token => {
    const { type, value, href } = token.toObject('https');
    return type === 'url' && WEB_LINK_PATTERN.test(value)
      ? { text: value, url: href }
      : { text: value };
  });
}
