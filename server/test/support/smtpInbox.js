import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on a free loopback port. `onMessage` receives
 * `{ recipients, code, source }` for each email; if it throws, the server refuses the email.
 */
export async function startSmtpInbox({ onMessage } = {}) {
  const messages = [];

  async function receiveMessage(stream, { envelope }) {
    const source = await text(stream);
    const recipients = envelope.rcptTo.map((recipient) => recipient.address);
    const message = { recipients, code: source.match(/code is (\d{6})/)?.[1], source };
    onMessage?.(message);
    messages.push(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      receiveMessage(stream, session).then(() => callback(), callback);
    }
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    findLatestMessage: (email) => messages.findLast(({ recipients }) => recipients.includes(email)),
    close: () => new Promise((resolve) => smtpServer.close(resolve))
  };
}
