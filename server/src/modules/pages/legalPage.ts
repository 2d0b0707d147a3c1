import { html } from 'ghtml';

import type { HtmlPage } from './layout';

interface LegalSection {
  heading: string;
  paragraphs?: string[];
  listItems?: string[];
}

/** Every string is plain text. */
export interface LegalDocument {
  path: string;
  title: string;
  summary: string;
  /** The subject of the mail that the contact button starts. */
  mailSubject: string;
  contactLabel: string;
  sections: LegalSection[];
}

function renderSection({ heading, paragraphs = [], listItems }: LegalSection): string {
  return html`<section class="card prose">
    <h2>${heading}</h2>
    !${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
    !${
      listItems &&
      html`<ul>
        !${listItems.map(item => html`<li>${item}</li>`)}
      </ul>`
    }
  </section>`;
}

export function createLegalPage(document: LegalDocument, supportEmail: string): HtmlPage {
  const mailUrl = `mailto:${supportEmail}?subject=${encodeURIComponent(document.mailSubject)}`;
  return {
    title: document.title,
    description: document.summary,
    heroHtml: html`<p>${document.summary}</p>`,
    contentHtml: html`!${document.sections.map(renderSection)}
      <a class="button" href="${mailUrl}">${document.contactLabel}</a>
      <p class="secondary centered">${supportEmail}</p>
      <nav class="links">
        <a href="terms">Terms</a>
        <a href="privacy">Privacy Policy</a>
        <a href="delete-account">Delete your account</a>
      </nav>`,
  };
}
