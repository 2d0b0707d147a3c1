import { toCalendarDate, type CalendarDate } from '@domain/dates';
import type { Message } from '@sidefoot/api-contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const MAX_GROUP_GAP_MINUTES = 5;

export interface MessageRow {
  message: Message;
  /** Set on the first message of a day. */
  separatorDate?: CalendarDate;
  /** A group is a run of one author's messages that follow each other closely. */
  isFirstInGroup: boolean;
}

/** Takes messages newest first, as the API sends them, and returns rows oldest first. */
export function buildMessageRows(
  messages: Message[],
  toDeviceDate: (instant: string) => Date,
): MessageRow[] {
  const dates = messages.map(message => toCalendarDate(toDeviceDate(message.createdAt)));
  return messages
    .map((message, index) => {
      const previous = messages[index + 1];
      const startsDay = dates[index] !== dates[index + 1];
      const continuesGroup =
        previous?.authorId === message.authorId &&
        differenceInMinutes(message.createdAt, previous.createdAt) < MAX_GROUP_GAP_MINUTES;
      return {
        message,
        separatorDate: startsDay ? dates[index] : undefined,
        isFirstInGroup: startsDay || !continuesGroup,
      };
    })
    .reverse();
}
