import { createTransport } from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
// Nodemailer's defaults are minutes, and the app stops waiting after 15 s.
const SMTP_TIMEOUT_MS = 8000;

export function createMailer({ host, port, from, auth, requireTls }) {
  const transport = createTransport({
    host,
    port,
    auth,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: requireTls,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    // An address object is not parsed as a list of recipients, as a string would be.
    sendMessage: ({ address, subject, text }) =>
      transport.sendMail({ from, to: { name: '', address }, subject, text }),
  };
}
