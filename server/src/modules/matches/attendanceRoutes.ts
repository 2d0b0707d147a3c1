import { attendanceBodySchema, attendanceListSchema, idParamsSchema } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { getAttendance, markAttendance } from './attendance';

export function registerAttendanceRoutes(server: ApiServer, context: ServiceContext): void {
  const schema = { params: idParamsSchema, response: { 200: attendanceListSchema } };

  server.get('/matches/:id/attendance', { schema }, request =>
    getAttendance(context, request.userId, request.params.id),
  );

  server.patch(
    '/matches/:id/attendance',
    { schema: { ...schema, body: attendanceBodySchema } },
    request => markAttendance(context, request.userId, request.params.id, request.body.changes),
  );
}
