import { WEB_LINK_PREFIX } from '@sidefoot/api-contract';
import { z } from 'zod';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { registerAppLinkRoutes } from './appLinkRoutes';
import { ACCOUNT_DELETION } from './documents/accountDeletion';
import { PRIVACY_POLICY } from './documents/privacy';
import { TERMS } from './documents/terms';
import { sendHtmlPage } from './layout';
import { createLegalPage } from './legalPage';
import { createMatchCalendar } from './matchCalendar';
import { createMatchPage, MISSING_MATCH_PAGE } from './matchPage';
import { findPublicMatch } from './publicMatch';

const MATCH_ROUTE_OPTIONS = {
  config: { isPublic: true },
  schema: { params: z.object({ id: z.string() }) },
};

export function registerPageRoutes(server: ApiServer, context: ServiceContext): void {
  registerAppLinkRoutes(server, context);

  for (const document of [TERMS, PRIVACY_POLICY, ACCOUNT_DELETION]) {
    const page = createLegalPage(document, context.config.SUPPORT_EMAIL);
    server.get(document.path, { config: { isPublic: true } }, (_request, reply) =>
      sendHtmlPage(reply, page),
    );
  }

  server.get(`${WEB_LINK_PREFIX}/matches/:id`, MATCH_ROUTE_OPTIONS, async (request, reply) => {
    const match = await findPublicMatch(context, request.params.id);
    if (!match) {
      return sendHtmlPage(reply.status(404), MISSING_MATCH_PAGE);
    }
    return sendHtmlPage(reply.header('x-robots-tag', 'noindex'), createMatchPage(match));
  });

  // Outside WEB_LINK_PREFIX, so that the phone hands it to the calendar and not to the app.
  server.get('/calendar/matches/:id', MATCH_ROUTE_OPTIONS, async (request, reply) => {
    const match = await findPublicMatch(context, request.params.id);
    if (!match) {
      return sendHtmlPage(reply.status(404), MISSING_MATCH_PAGE);
    }
    return reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', 'inline; filename="sidefoot-match.ics"')
      .send(createMatchCalendar(match, context.clock.now()));
  });
}
