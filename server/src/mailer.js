import nodemailer from 'nodemailer';
import { ApiError } from './errors.js';

// Shorter than the app's 10 s timeout, so that the app receives the 503.
const SMTP_TIMEOUT_MS = 6000;

export function createMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  });

  async function sendMail({ to, subject, text }) {
    try {
      // Nodemailer would parse a string recipient as an address list.
      await transport.sendMail({ from, to: { address: to }, subject, text });
    } catch (cause) {
      throw new ApiError('mail_unavailable', 'The SMTP server did not accept the email.', {
        cause
      });
    }
  }

  return { sendMail };
}
