// The colours, radii and type sizes are those of src/theme, which the server cannot import.
export const PAGE_STYLES = `
  :root {
    color-scheme: light dark;
    --primary: #0369a1; --on-primary: #ffffff; --band: #0369a1; --danger: #dc2626;
    --ink: #0f172a; --secondary: #475569; --page: #f8fafc; --card: #ffffff; --border: #e2e8f0;
    --success-fill: #dcfce7; --success-text: #166534;
    --warning-fill: #fef9c3; --warning-text: #92400e;
    --error-fill: #fee2e2; --error-text: #991b1b;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --primary: #38bdf8; --on-primary: #082f49; --band: #0c4a6e; --danger: #fca5a5;
      --ink: #f1f5f9; --secondary: #cbd5e1; --page: #0f172a; --card: #1e293b; --border: #334155;
      --success-fill: #14532d; --success-text: #bbf7d0;
      --warning-fill: #713f12; --warning-text: #fef08a;
      --error-fill: #7f1d1d; --error-text: #fecaca;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 1rem/1.45 -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif; overflow-wrap: anywhere;
    color: var(--ink); background: var(--page);
  }
  header { padding: 20px 0 64px; color: #ffffff; background: var(--band); }
  header > *, main { max-width: 680px; margin-inline: auto; padding-inline: 16px; }
  main { display: grid; gap: 10px; margin-top: -48px; padding-bottom: 32px; }
  h1 { font-size: 1.625rem; font-weight: 800; line-height: 1.25; }
  h2 { font-size: 1.125rem; font-weight: 800; }
  section {
    display: grid; gap: 10px; padding: 14px;
    background: var(--card); border: 1px solid var(--border); border-radius: 12px;
  }
  section:first-child { box-shadow: 0 6px 18px rgba(15, 23, 42, 0.14); }
  dl, form { display: grid; gap: 10px; }
  dl > div { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 16px; }
  dd { font-weight: 700; font-variant-numeric: tabular-nums; }
  dt, main p { color: var(--secondary); }
  .brand { margin-bottom: 12px; font-weight: 800; }
  .footnote { font-size: 0.8125rem; text-align: center; }
  .button {
    display: grid; place-items: center; min-height: 48px; padding: 8px 16px; cursor: pointer;
    font: inherit; font-weight: 700; text-align: center; text-decoration: none;
    color: var(--primary); background: var(--card); border: 1px solid; border-radius: 8px;
  }
  .button:active { opacity: 0.7; }
  .button:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
  .primary { color: var(--on-primary); background: var(--primary); border-color: var(--primary); }
  .danger { color: var(--danger); }
  .pill { display: inline-block; padding: 3px 8px; font-size: 0.8125rem; border-radius: 999px; }
  .banner { padding: 12px; border-radius: 14px; }
  .success { color: var(--success-text); background: var(--success-fill); }
  .warning { color: var(--warning-text); background: var(--warning-fill); }
  .error { color: var(--error-text); background: var(--error-fill); }
`;
