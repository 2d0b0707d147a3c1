import { z } from 'zod';

import { idSchema } from './common';
import { ATTENDANCE_MARKS, CAPACITY } from './constants';
import { rosterEntrySchema } from './matches';

const attendanceSchema = z.enum(['unknown', ...ATTENDANCE_MARKS]);
export type Attendance = z.infer<typeof attendanceSchema>;

const attendanceEntrySchema = rosterEntrySchema.extend({ attendance: attendanceSchema });
export type AttendanceEntry = z.infer<typeof attendanceEntrySchema>;

export const attendanceListSchema = z.object({ items: z.array(attendanceEntrySchema) });
export type AttendanceList = z.infer<typeof attendanceListSchema>;

const attendanceChangeSchema = z.object({ userId: idSchema, attendance: attendanceSchema });
export type AttendanceChange = z.infer<typeof attendanceChangeSchema>;

export const attendanceBodySchema = z.object({
  changes: z.array(attendanceChangeSchema).max(CAPACITY.max),
});
