import { WEB_LINK_PREFIX } from '@sidefoot/api-contract';
import { z } from 'zod';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { registerAppLinkRoutes } from './appLinkRoutes';
import { sendHtmlPage } from './layout';
import { createMatchCalendar } from './matchCalendar';
import { createMatchPage, MISSING_MATCH_PAGE } from './matchPage';
import { findPublicMatch } from './publicMatch';

const MATCH_ROUTE_OPTIONS = {
  config: { isPublic: true },
  schema: { params: z.object({ id: z.string() }) },
};

export function registerPageRoutes(server: ApiServer, context: ServiceContext): void {
  registerAppLinkRoutes(server, context);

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
