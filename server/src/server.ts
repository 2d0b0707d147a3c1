import helmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { ServiceContext } from './context';
import { EventSubscriber } from './database/EventSubscriber';
import { registerAccessControl } from './http/accessControl';
import { registerErrorHandlers, sendErrorResponse } from './http/errorHandler';
import { registerHealthRoutes } from './http/healthRoutes';
import { registerJsonParser } from './http/jsonParser';
import { registerOpenApi } from './http/openApi';
import { registerPostingFilter } from './http/postingFilter';
import { registerAccountRoutes } from './modules/account/routes';
import { registerAuthRoutes } from './modules/auth/routes';
import { registerBillingRoutes } from './modules/billing/routes';
import { registerBlockRoutes } from './modules/blocks/routes';
import { registerCityRoutes } from './modules/cities/routes';
import { registerConversationRoutes } from './modules/conversations/routes';
import { registerDownloadRoutes } from './modules/downloads/routes';
import { registerFavoriteRoutes } from './modules/favorites/routes';
import { registerFeedRoutes } from './modules/groups/feedRoutes';
import { registerGroupRoutes } from './modules/groups/routes';
import { registerInsightsRoutes } from './modules/insights/routes';
import { registerAttendanceRoutes } from './modules/matches/attendanceRoutes';
import { registerDiscoverRoutes } from './modules/matches/discoverRoutes';
import { registerMatchRoutes } from './modules/matches/routes';
import { registerMediaRoutes } from './modules/media/routes';
import { registerMembershipRoutes } from './modules/membership/routes';
import { registerNotificationRoutes } from './modules/notifications/routes';
import { registerPageRoutes } from './modules/pages/routes';
import { registerPlayerRoutes } from './modules/players/routes';
import { registerSavedSearchRoutes } from './modules/savedSearches/routes';
import { registerTemplateRoutes } from './modules/templates/routes';
import { registerReportRoutes } from './modules/reports/routes';
import { registerUserRoutes } from './modules/users/routes';
import { registerVenueRoutes } from './modules/venues/routes';
import { registerRealtime } from './realtime/registerRealtime';

const MAX_BODY_BYTES = 64 * 1024;

export async function buildServer(context: ServiceContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: context.config.TRUSTED_PROXIES,
    frameworkErrors: sendErrorResponse,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);

  const eventSubscriber = new EventSubscriber(context);
  server.addHook('onReady', () => eventSubscriber.start());
  server.addHook('onClose', () => eventSubscriber.stop());

  registerErrorHandlers(server);
  registerJsonParser(server);
  await server.register(helmet);
  await registerAccessControl(server, context);
  registerPostingFilter(server);
  await registerOpenApi(server);
  registerHealthRoutes(server, context, eventSubscriber);
  await registerRealtime(server, context, eventSubscriber);

  registerAttendanceRoutes(server, context);
  registerAccountRoutes(server, context);
  registerAuthRoutes(server, context);
  registerBillingRoutes(server, context);
  registerBlockRoutes(server, context);
  registerCityRoutes(server, context);
  registerConversationRoutes(server, context);
  registerDiscoverRoutes(server, context);
  registerDownloadRoutes(server, context);
  registerFavoriteRoutes(server, context);
  registerFeedRoutes(server, context);
  registerGroupRoutes(server, context);
  registerInsightsRoutes(server, context);
  registerMatchRoutes(server, context);
  await registerMediaRoutes(server, context);
  registerMembershipRoutes(server, context);
  registerNotificationRoutes(server, context);
  registerPageRoutes(server, context);
  registerPlayerRoutes(server, context);
  registerSavedSearchRoutes(server, context);
  registerTemplateRoutes(server, context);
  registerReportRoutes(server, context);
  registerUserRoutes(server, context);
  registerVenueRoutes(server, context);

  return server;
}
