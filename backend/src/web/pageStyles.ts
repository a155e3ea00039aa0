/** The colours and shapes are those of LOOK.md. */
export const PAGE_STYLES = `
@font-face { font-family: 'Space Grotesk'; font-weight: 300 700; font-display: swap; src: url(/fonts/space-grotesk.woff2); }
:root { color-scheme: light dark; --background: #F3F0FC; --card: #FFF; --text: #211B3D; --secondary: #625989; --accent: #6D28D9; --border: #7C3AED2E; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0F0B1F; --card: #1A1532; --text: #F5F3FF; --secondary: #B0A6D9; --accent: #C4B5FD; --border: #A78BFA38; }
}
* { box-sizing: border-box; margin: 0; }
body { max-width: 560px; margin: auto; padding: 16px 16px 32px; background: var(--background); color: var(--text);
  font: 1rem/1.45 'Space Grotesk', system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding-bottom: 16px; font-size: 1.5rem; font-weight: 700; }
main, .hero { display: grid; gap: 16px; }
a { color: inherit; text-decoration: none; }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { color: var(--secondary); font-size: 0.7rem; letter-spacing: 0.12em; text-transform: uppercase; }
.hero { gap: 6px; justify-items: center; padding: 24px; border-radius: 28px; background: linear-gradient(135deg, #7C3AED, #4C1D95);
  color: #FFF; text-align: center; }
.avatar { display: grid; place-items: center; width: 88px; height: 88px; margin-bottom: 6px; border-radius: 50%; background: #B45309;
  font-size: 2rem; font-weight: 700; object-fit: cover; }
.instagram { padding: 12px 0; font-size: 0.875rem; text-decoration: underline; }
.button { display: grid; place-items: center; width: 100%; min-height: 48px; border: 1px solid var(--border); border-radius: 14px;
  background: var(--card); font-weight: 700; }
.primary { margin-top: 10px; background: #FFF; color: #5B21B6; }
.bio { max-height: 12lh; overflow: hidden; white-space: pre-line; }
.hashtags { color: var(--accent); font-size: 0.875rem; word-spacing: 4px; }
.work { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 6px; }
.work a { display: grid; align-content: space-between; aspect-ratio: 1; overflow: hidden; border-radius: 14px;
  background: linear-gradient(135deg, #7C3AED, #BE185D); color: #FFF; font-size: 0.8rem; line-height: 1.25; }
.work a:nth-child(4n + 2) { background: linear-gradient(135deg, #0E7490, #4338CA); }
.work a:nth-child(4n + 3) { background: linear-gradient(135deg, #B45309, #9F1239); }
.work a:nth-child(4n) { background: linear-gradient(135deg, #047857, #155E75); }
.work img { width: 100%; aspect-ratio: 1; object-fit: cover; }
.work small, .work b { margin: 8px; max-height: 3lh; overflow: hidden; }
.stores { display: flex; gap: 8px; }
`;
