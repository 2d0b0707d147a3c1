import { APP_URL_SCHEME } from '@sidefoot/api-contract';
import { html } from 'ghtml';

import { formatLocalTime } from '../../time/formatLocalTime';
import type { HtmlPage } from './layout';
import type { PublicMatch } from './publicMatch';

const TAGLINE = html`<p class="secondary centered">
  Sidefoot is the app for pickup soccer near you, on iPhone and Android.
</p>`;

export const MISSING_MATCH_PAGE: HtmlPage = {
  title: 'Match not found',
  description: 'This match is no longer available.',
  contentHtml: html`<section class="card">
      <h2>This match is no longer available</h2>
      <p class="secondary">Check the link, or ask the organizer for a new one.</p>
    </section>
    !${TAGLINE}`,
};

function describeAvailability({ status, capacity, confirmedCount }: PublicMatch): string {
  return {
    open: `${capacity - confirmedCount} of ${capacity} spots left`,
    full: 'Full, join the waitlist',
    started: 'This match has started',
    completed: 'This match has ended',
    cancelled: 'This match was cancelled',
  }[status];
}

export function createMatchPage(match: PublicMatch): HtmlPage {
  const { id, title, venue } = match;
  const time = formatLocalTime(match.startLocal, false);
  const availability = describeAvailability(match);
  const isUpcoming = match.status === 'open' || match.status === 'full';
  const fillPercent = Math.round((100 * match.confirmedCount) / match.capacity);
  const fillBar = html`<div class="bar"><div style="width: ${fillPercent}%"></div></div>`;
  const calendarLink = html`<a class="button outlined" href="../../calendar/matches/${id}"
    >Add to calendar</a
  >`;

  return {
    title,
    description: `${time} · ${venue.name}, ${venue.cityName} · ${availability}`,
    heroHtml: html`<p><strong>${time}</strong></p>
      <p class="secondary">${venue.timeZoneLabel}, at the venue</p>`,
    contentHtml: html`<section class="card">
        <h2>${availability}</h2>
        !${isUpcoming ? fillBar : ''}
      </section>
      <section class="card">
        <h2 dir="auto">${venue.name}</h2>
        <p class="secondary" dir="auto">${venue.address}, ${venue.cityName}</p>
      </section>
      <a class="button" href="${APP_URL_SCHEME}://matches/${id}">Open in Sidefoot</a>
      !${isUpcoming ? calendarLink : ''} !${TAGLINE}`,
  };
}
