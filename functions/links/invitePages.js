import { PAGE_STYLES } from './pageStyles.js';

const APP_ICON = `<svg viewBox="0 0 1024 1024" role="img" aria-label="Strumcue">
<linearGradient id="pick" x1=".15" x2=".75" y2="1"><stop stop-color="#5CC2FA"/><stop offset="1" stop-color="#1A6FA8"/></linearGradient>
<rect width="1024" height="1024" fill="#232B39"/>
<path d="M0 262H1024M0 362H1024M0 462H1024M0 562H1024M0 662H1024M0 762H1024" stroke="#364052" stroke-width="14"/>
<g transform="translate(512 512) scale(1.14) translate(-512 -516)" stroke-linecap="round" stroke-linejoin="round">
<path d="M512 196c152 0 286 46 286 168 0 152-176 406-248 468q-38 32-76 0c-72-62-248-316-248-468 0-122 134-168 286-168z" fill="url(#pick)"/>
<path d="M384 340H640M440 568H584" stroke="#0F3A59" opacity=".55" stroke-width="44"/>
<path d="M478 454H682" stroke="#fff" stroke-width="60"/>
<path d="M338 410 410 454 338 498z" fill="#FFD15C" stroke="#FFD15C" stroke-width="24"/>
</g></svg>`;

const escapeHtml = (text) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function renderStoreLinks({ ios, android } = {}) {
  const anchors = [
    ['App Store', ios?.storeUrl],
    ['Google Play', android?.storeUrl],
  ]
    .filter(([, url]) => url)
    .map(([label, url]) => `<a href="${escapeHtml(url)}">${label}</a>`);
  return anchors.length > 0 ? `<nav aria-label="Get Strumcue">${anchors.join('')}</nav>` : '';
}

const renderPage = ({ title, summary, content }) => `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="Strumcue">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${summary}">
<title>${title} · Strumcue</title>
<style>${PAGE_STYLES}</style>
</head>
<body><main>
<header>${APP_ICON}<h1>${title}</h1><p>${summary}</p></header>
${content}
</main></body>
</html>`;

/** `links` is that section of SERVER_CONFIG, or undefined. */
export const renderInvitePage = (code, links) =>
  renderPage({
    title: 'Join your guitar teacher',
    summary: 'Get your lessons in Strumcue. Joining is free.',
    content: `<section class="invite">
<h2>Your invite code</h2>
<code><span>${escapeHtml(code.slice(0, 4))}</span><span>${escapeHtml(code.slice(4))}</span></code>
<a class="primary" href="strumcue://join/${escapeHtml(code)}">Open in Strumcue</a>
</section>
<section>
<h2>New to Strumcue?</h2>
<ol>
<li><strong>Install the app</strong> on your phone or tablet.</li>
<li><strong>Open this link again</strong>, or type the code in the Learn tab.</li>
<li><strong>Sign in and accept.</strong></li>
</ol>
${renderStoreLinks(links)}
</section>
<footer><p>You see who invited you before you accept. Your teacher sees your results only for the lessons they assign.</p></footer>`,
  });

export const renderNotFoundPage = (links) =>
  renderPage({
    title: 'This link isn’t complete',
    summary: 'An invite link ends in an 8-character code. Ask your teacher to send it again.',
    content: renderStoreLinks(links),
  });
