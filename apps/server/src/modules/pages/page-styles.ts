/** Inlined in every page, so that a page needs no second request before it renders. Colours are those of LOOK.md. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --canvas: #F8FAFC; --card: #FFFFFF; --field: #F3F4FB; --text: #0F172A; --muted: #5B6880; --border: #E5E7EB;
  --primary: #0000FF; --on-primary: #FFFFFF; --tint: #E9EEFF;
  --warning: #92400E; --warning-fill: #FEF3C7; --danger: #B91C1C; --danger-fill: #FEE2E2;
  --gradient: linear-gradient(110deg, #2B4BFF, #6B2FFF, #B81FD6);
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0B1020; --card: #151D33; --field: #1B2540; --text: #F8FAFC; --muted: #94A3B8; --border: #27314D;
    --primary: #9C9CFF; --on-primary: #0B1020; --tint: #252C5C;
    --warning: #FCD34D; --warning-fill: #3B2A0B; --danger: #FCA5A5; --danger-fill: #42161A;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh; background: var(--canvas); color: var(--text);
  font: 1rem/1.5 "Noto Sans", "Noto Sans Arabic", system-ui, sans-serif; overflow-wrap: anywhere;
}
h1 { font-size: 1.45rem; font-weight: 800; line-height: 1.35; }
h2 { font-size: 1.05rem; font-weight: 800; }
a { color: inherit; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
header { background: var(--gradient); color: #FFFFFF; }
header > div, main, footer { width: 100%; max-width: 42rem; margin-inline: auto; padding: 16px; }
header > div { display: flex; align-items: center; gap: 8px; padding-block: 6px; }
header b { flex: 1; font-size: 1.4rem; font-weight: 800; white-space: nowrap; }
nav, footer { display: flex; flex-wrap: wrap; justify-content: center; font-size: 0.85rem; }
nav a, footer a { padding: 12px 6px; text-decoration: none; }
nav a[aria-current] { font-weight: 800; text-decoration: underline 2px; text-underline-offset: 7px; }
footer { column-gap: 8px; color: var(--muted); }
main, .card { display: flex; flex-direction: column; gap: 16px; }
main { flex: 1; }
.card { padding: 20px; border-radius: 18px; background: var(--card); box-shadow: 0 2px 10px #0F172A12; }
.muted { color: var(--muted); }
.notice { padding: 12px 16px; border-radius: 14px; background: var(--tint); color: var(--primary); }
.notice.error { background: var(--danger-fill); color: var(--danger); }
.button {
  display: block; width: 100%; padding: 14px 24px; border: 0; border-radius: 999px; background: var(--primary);
  color: var(--on-primary); font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { scale: 0.97; }
.button.danger { background: #DC2626; color: #FFFFFF; }
.button.link { background: none; color: var(--primary); }
label { font-weight: 700; }
input {
  width: 100%; height: 52px; margin-top: 6px; padding: 0 16px; border: 1px solid var(--muted); border-radius: 14px;
  background: var(--field); color: inherit; font: inherit; font-weight: 500;
}
.outcome { display: grid; justify-items: center; gap: 16px; max-width: 20rem; margin: auto; text-align: center; }
.outcome svg {
  margin: 64px; padding: 20px; border-radius: 50%; background: var(--gradient); color: #FFFFFF;
  box-shadow: 0 0 0 24px #6B1BFF1A, 0 0 0 50px #6B1BFF0F;
}
svg { flex: none; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
`;
