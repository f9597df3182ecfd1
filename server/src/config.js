import { cleanEnv, EnvError, makeValidator, port } from 'envalid';

function createUrlValidator(protocols) {
  return makeValidator((value) => {
    if (URL.canParse(value) && protocols.includes(new URL(value).protocol)) return value;
    // The message omits the value, which can contain a password.
    throw new EnvError(`Expected a URL with the protocol ${protocols.join(' or ')}`);
  });
}

const postgresUrl = createUrlValidator(['postgres:', 'postgresql:']);
const smtpUrl = createUrlValidator(['smtp:', 'smtps:']);
const mailbox = makeValidator((value) => {
  if (value.includes('@')) return value;
  throw new EnvError(`Expected "address" or "Name <address>", received "${value}"`);
});
const proxyCount = makeValidator((value) => {
  if (/^\d+$/.test(value)) return Number(value);
  throw new EnvError(`Expected the number of reverse proxies, received "${value}"`);
});

/** Validates `env`. On failure, envalid lists the invalid variables and exits the process. */
export function loadConfig(env) {
  return cleanEnv(env, {
    DATABASE_URL: postgresUrl({ desc: 'PostgreSQL connection URL' }),
    SMTP_URL: smtpUrl({ desc: 'URL of the SMTP server that sends sign-in codes' }),
    MAIL_FROM: mailbox({ desc: 'Sender address of sign-in emails' }),
    PORT: port({ default: 4000 }),
    TRUST_PROXY: proxyCount({ default: 0 })
  });
}
