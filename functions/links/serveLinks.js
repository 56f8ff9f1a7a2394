import { createHash } from 'node:crypto';
import { isInviteCode } from '../teaching/inviteCodes.js';
import { createAndroidAssociation, createAppleAssociation } from './associationFiles.js';
import { renderInvitePage, renderNotFoundPage } from './invitePages.js';
import { PAGE_STYLES } from './pageStyles.js';

const ALLOWED_METHODS = ['GET', 'HEAD'];
const INVITE_PATH_PATTERN = /^\/join\/([^/]+)\/?$/;
const STYLES_HASH = createHash('sha256').update(PAGE_STYLES).digest('base64');

// The URL holds a code that works for anyone, so it stays out of caches, search engines and referrers.
const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLES_HASH}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};
const ASSOCIATION_HEADERS = {
  'Content-Type': 'application/json',
  'Cache-Control': 'public, max-age=3600',
};

function findAssociation(path, { ios, android } = {}) {
  if (path === '/.well-known/apple-app-site-association') return ios && createAppleAssociation(ios);
  if (path === '/.well-known/assetlinks.json') return android && createAndroidAssociation(android);
  return undefined;
}

/** Reads no document, so the page reveals nothing about an invite and cannot be used to test codes. */
export function serveLinks({ method, path }, response, { config: { links } }) {
  const association = findAssociation(path, links);
  const code = INVITE_PATH_PATTERN.exec(path)?.[1].toUpperCase() ?? '';

  if (!ALLOWED_METHODS.includes(method))
    response.writeHead(405, { Allow: ALLOWED_METHODS.join(', ') }).end();
  else if (association)
    response.writeHead(200, ASSOCIATION_HEADERS).end(JSON.stringify(association));
  else if (isInviteCode(code))
    response.writeHead(200, PAGE_HEADERS).end(renderInvitePage(code, links));
  else response.writeHead(404, PAGE_HEADERS).end(renderNotFoundPage(links));
}
