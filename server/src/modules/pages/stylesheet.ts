import { html } from 'ghtml';

/** The tokens of LOOK.md. */
// prettier-ignore
export const STYLESHEET = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f9fafb; --surface: #fff; --border: #e5e7eb; --text: #111827;
    --text-secondary: #5b6472; --primary: #047857; --on-primary: #fff;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f172a; --surface: #1e293b; --border: #334155; --text: #f8fafc;
      --text-secondary: #a8b5c7; --primary: #34d399; --on-primary: #0f172a;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--background); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { padding: 20px 0 48px; background: linear-gradient(#064e3b, #065f46); color: #fff; --text-secondary: #d1fae5; }
  h1 { margin-bottom: 8px; font-size: 2rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.5px; }
  h2 { font-size: 1.125rem; }
  a { color: var(--primary); }
  .column { max-width: 560px; margin: 0 auto; padding: 0 16px; }
  main.column { display: grid; gap: 12px; margin-top: -24px; padding-bottom: 32px; }
  .brand { display: flex; align-items: center; gap: 8px; margin-bottom: 32px; font-size: 1.125rem; font-weight: 800; }
  .card { display: grid; gap: 4px; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
  .prose, .prose ul { display: grid; gap: 8px; line-height: 1.5; }
  .prose ul { padding-left: 20px; }
  .prose ::marker { color: var(--primary); }
  .links { display: flex; flex-wrap: wrap; justify-content: center; font-size: 0.875rem; }
  .links a { padding: 13px 8px; }
  .secondary { color: var(--text-secondary); font-size: 0.875rem; }
  .centered { text-align: center; }
  .bar { height: 6px; margin-top: 8px; border-radius: 3px; background: var(--border); }
  .bar > div { height: 100%; border-radius: inherit; background: var(--primary); }
  .button { padding: 15px 24px; border-radius: 20px; background: var(--primary); color: var(--on-primary); font-weight: 700; text-align: center; text-decoration: none; }
  .button.outlined { border: 1px solid var(--border); background: var(--surface); color: var(--text); }
  .button:active { opacity: 0.65; }
</style>`;
