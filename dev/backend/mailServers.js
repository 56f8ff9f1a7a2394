import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { BACKEND_PORTS, LOOPBACK_HOST } from './settings';

const CODE_PATTERN = /\b\d{6}\b/;

/** Starts an SMTP server that calls `onMessage({ to, text, code })` for each recipient. */
export async function startSmtpServer(onMessage) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      readText(stream).then((source) => {
        const text = source.slice(source.indexOf('\r\n\r\n')).trim();
        const code = CODE_PATTERN.exec(text)?.[0] ?? null;
        envelope.rcptTo.forEach(({ address }) => onMessage({ to: address, text, code }));
        callback();
      }, callback);
    },
  });
  await new Promise((resolve, reject) => {
    server.once('error', reject);
    server.listen(BACKEND_PORTS.smtp, LOOPBACK_HOST, resolve);
  });
}

/** Serves `messages` at `/messages?to=<address>`, oldest first, and answers `/ready`. */
export async function startInboxServer(messages) {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, `http://${LOOPBACK_HOST}`);
    const body =
      pathname === '/messages' ? messages.filter(({ to }) => to === searchParams.get('to')) : {};
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(BACKEND_PORTS.inbox, LOOPBACK_HOST), 'listening');
}
