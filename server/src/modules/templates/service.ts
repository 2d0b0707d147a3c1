import {
  MAX_TEMPLATES,
  type Template,
  type TemplateBody,
  type TemplateList,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createResourceOnce, type IdempotencyKey } from '../../http/idempotency';
import { getNextWeeklyDate } from '../../time/timeZones';
import { assertPaidPlan } from '../membership/paidPlan';
import { lockActiveUser } from '../users/service';
import { getVenue, listVenues } from '../venues/service';
import { findTemplates, upsertTemplate } from './repository';

export { deleteTemplate, deleteTemplatesOfUser } from './repository';

export async function listTemplates(
  context: ServiceContext,
  organizerId: string,
): Promise<TemplateList> {
  const now = context.clock.now();
  const rows = await findTemplates(context, organizerId);
  const venues = await listVenues(
    context,
    rows.map(row => row.venueId),
  );
  const items = rows.flatMap(row => {
    const venue = venues.find(({ id }) => id === row.venueId);
    return venue ? { ...row, venue, nextDate: getNextWeeklyDate(row, venue.timeZone, now) } : [];
  });
  return { items };
}

export function saveTemplate(
  context: ServiceContext,
  organizerId: string,
  body: TemplateBody,
  idempotencyKey?: IdempotencyKey,
): Promise<Template> {
  return runTransaction(context, async transaction => {
    const templateId = await createResourceOnce(transaction, idempotencyKey, async () => {
      await lockActiveUser(transaction, organizerId);
      await assertPaidPlan(transaction, organizerId);
      const venue = await getVenue(transaction, body.venueId);
      return upsertTemplate(transaction, {
        ...body,
        organizerId,
        venueId: venue.id,
        notes: body.notes ?? '',
        feeNote: body.feeNote || null,
      });
    });
    const { items } = await listTemplates(transaction, organizerId);
    if (items.length > MAX_TEMPLATES) {
      throw new ApiError('template_limit_reached', { limit: MAX_TEMPLATES });
    }
    const template = items.find(({ id }) => id === templateId);
    if (!template) {
      throw new ApiError('not_found', { templateId });
    }
    return template;
  });
}
