// The `html` tag escapes every ${value}. Only markup from that tag may be inserted with !${value}.
import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';

import { STYLESHEET } from './stylesheet';

export interface HtmlPage {
  title: string;
  /** The text of link previews. */
  description: string;
  /** Markup from the `html` tag, shown below the title. */
  heroHtml?: string;
  /** Markup from the `html` tag. */
  contentHtml: string;
}

const LOGO = html`<svg viewBox="0 0 96 96" width="32" height="32" aria-hidden="true">
  <rect width="96" height="96" rx="24" fill="#047857" />
  <path
    d="M26 71h27a10.5 10.5 0 0 0 0-21H36a10.5 10.5 0 0 1 0-21h9"
    fill="none"
    stroke="#fff"
    stroke-width="11"
    stroke-linecap="round"
  />
  <circle cx="66" cy="29" r="12" fill="#fff" />
  <path d="M66 24.4L70.37 27.58L68.7 32.72L63.3 32.72L61.63 27.58Z" fill="#047857" />
</svg>`;

function renderDocument({ title, description, heroHtml = '', contentHtml }: HtmlPage): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#064E3B" />
        <title>${title} · Sidefoot</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="Sidefoot" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        !${STYLESHEET}
      </head>
      <body>
        <header>
          <div class="column">
            <p class="brand">!${LOGO} Sidefoot</p>
            <h1 dir="auto">${title}</h1>
            !${heroHtml}
          </div>
        </header>
        <main class="column">!${contentHtml}</main>
      </body>
    </html>`;
}

/** Sends the page in Sidefoot's layout. */
export function sendHtmlPage(reply: FastifyReply, page: HtmlPage): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(renderDocument(page));
}
