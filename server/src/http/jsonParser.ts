import type { FastifyInstance } from 'fastify';

/** Fastify's JSON parser, except that an empty body is no body: many clients send Content-Type on every request. */
export function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') {
        done(null, undefined);
      } else {
        void parseJson(request, body, done);
      }
    },
  );
}
