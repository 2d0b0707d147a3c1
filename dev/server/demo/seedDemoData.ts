import type { DevContext } from '../devContext';
import { seedChats } from './chats';
import { seedGroups } from './groups';
import { createDemoMatch } from './matches';
import { listDemoMatches } from './matchSchedule';
import { seedMemberships } from './membership';
import { seedOrganizerActivity } from './organizing';
import { createTestLogins } from './players';
import { seedReports } from './reports';
import { seedPlusTools } from './plusTools';

/** Creates the demo data through the real services, dated relative to the context's clock. */
export async function seedDemoData(context: DevContext): Promise<void> {
  const loginIds = await createTestLogins(context);
  await seedMemberships(context, loginIds);
  for (const demoMatch of listDemoMatches(loginIds)) {
    await createDemoMatch(context, demoMatch);
  }
  await seedChats(context, loginIds);
  await seedOrganizerActivity(context, loginIds);
  await seedGroups(context, loginIds);
  await seedReports(context, loginIds);
  await seedPlusTools(context, loginIds);
}
