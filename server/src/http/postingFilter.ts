import type { FastifyInstance } from 'fastify';
import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';

import { ApiError } from './ApiError';

const MATCH_FIELDS = ['title', 'notes', 'feeNote'];
const GROUP_FIELDS = ['name', 'description'];

/** The body fields whose text any user can read. */
export const PUBLIC_TEXT_FIELDS: Record<string, string[]> = {
  'PUT /me/profile': ['displayName'],
  'POST /venues': ['name', 'address'],
  'POST /matches': MATCH_FIELDS,
  'PATCH /matches/:id': MATCH_FIELDS,
  'POST /groups': GROUP_FIELDS,
  'PUT /groups/:id': GROUP_FIELDS,
  'POST /groups/:id/posts': ['body'],
  'POST /posts/:id/comments': ['body'],
};

/**
 * Only slurs without another meaning; `|` is a word boundary. The library's own list is not used,
 * because it rejects swearing, names (Kike, Fagner) and places (Río Negro, Nusa Tenggara).
 */
// prettier-ignore
const SLUR_PATTERNS = [
  'batty boy', 'camel jockey', 'faggot', 'golliwog', 'heil hitler', 'jigaboo', 'jungle bunny',
  'nigga', 'nigger', 'poofter', 'porch monkey', 'raghead', 'shemale', 'sieg heil', 'towelhead',
  '|trannies', '|tranny', 'wetback', 'zipperhead',
];

const slurMatcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(SLUR_PATTERNS.map(parseRawPattern)),
  whitelistedTerms: ['niggard', 'niggasse', 'snigger'],
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    toAsciiLowerCaseTransformer(),
    collapseDuplicatesTransformer({ defaultThreshold: 2 }),
  ],
  whitelistMatcherTransformers: [toAsciiLowerCaseTransformer()],
});

export function containsSlur(text: string): boolean {
  return slurMatcher.hasMatch(text);
}

/** The filter that App Review guideline 1.2 requires. */
export function registerPostingFilter(server: FastifyInstance): void {
  server.addHook('preHandler', (request, _reply, done) => {
    const body = request.body as Record<string, string | null | undefined>;
    const fields = PUBLIC_TEXT_FIELDS[`${request.method} ${request.routeOptions.url}`];
    const field = fields?.find(name => containsSlur(body[name] ?? ''));
    done(field ? new ApiError('objectionable_text', { field }, { field }) : undefined);
  });
}
