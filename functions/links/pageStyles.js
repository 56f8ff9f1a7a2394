// The colours are those of src/constants/tokens.js, which is not deployed with the functions.
export const PAGE_STYLES = `
:root {
  color-scheme: dark light;
  --background: #171a21; --surface: #212630; --outline: #333b4a; --featured: #1a3a54;
  --featured-outline: #2b5573; --text: #f4f6fa; --text-secondary: #a8b2c4;
  --accent-fill: #1e7cb5; --accent-text: #62bbf2;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #f1f4f9; --surface: #fff; --outline: #cfd6e2; --featured: #d9ecf9;
    --featured-outline: #a9cfe8; --text: #161d29; --text-secondary: #41506a;
    --accent-fill: #176a9e; --accent-text: #125f90;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100svh; padding: 32px 20px;
  background: var(--background); color: var(--text);
  font: 1rem/1.5 Inter, system-ui, -apple-system, Roboto, sans-serif;
}
main { display: grid; gap: 24px; width: 100%; max-width: 400px; }
header { display: grid; justify-items: center; gap: 8px; text-align: center; }
svg { width: 72px; height: 72px; margin-bottom: 8px; border-radius: 17px; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance; }
h2 {
  color: var(--text-secondary); font-size: 0.6875rem; letter-spacing: 1.5px; text-transform: uppercase;
}
p, li { color: var(--text-secondary); }
p { text-wrap: balance; }
strong { color: var(--text); font-weight: 600; }
section {
  display: grid; gap: 12px; padding: 20px; border: 1px solid var(--outline); border-radius: 20px;
  background: var(--surface);
}
.invite {
  border-color: var(--featured-outline); text-align: center;
  background: linear-gradient(135deg, var(--featured), var(--surface));
}
code {
  font: 700 clamp(1.5rem, 9vw, 2.25rem)/1.3 'JetBrains Mono', ui-monospace, Menlo, monospace;
  letter-spacing: 0.12em; -webkit-user-select: all; user-select: all;
}
code span + span { margin-left: 0.45em; }
ol { display: grid; gap: 8px; padding-left: 22px; }
li::marker { color: var(--accent-text); font-weight: 700; }
nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 4px; }
a {
  display: grid; flex: 1 0 auto; place-items: center; min-height: 48px; padding: 8px 16px;
  border: 1px solid var(--outline); border-radius: 14px; color: var(--accent-text);
  font-weight: 700; text-decoration: none;
}
a.primary { margin-top: 4px; border: 0; background: var(--accent-fill); color: #fff; }
a:active { opacity: 0.8; }
a:focus-visible { outline: 2px solid var(--accent-text); outline-offset: 2px; }
footer { padding: 0 8px; font-size: 0.875rem; text-align: center; }
`;
