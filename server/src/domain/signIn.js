import { randomInt } from 'node:crypto';
import { deleteCode, incrementAttemptCount, upsertCode } from '../data/signInCodes.js';
import { upsertUser } from '../data/users.js';
import { ApiError } from '../errors.js';
import { hashText } from './hash.js';
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from './limits.js';
import { createSession } from './sessions.js';

const CODE_LENGTH = 6;
const MESSAGE_BY_ERROR_CODE = {
  code_invalid: 'The code is wrong, used or replaced.',
  code_expired: `The code is older than ${CODE_LIFETIME_MINUTES} minutes. Request a new one.`,
  too_many_attempts: `The code had ${MAX_CODE_ATTEMPTS} wrong attempts. Request a new one.`
};

function hashCode(email, code) {
  return hashText(`${email}:${code}`);
}

export async function sendSignInCode(database, mailer, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  // Sending precedes storing, so an SMTP failure leaves the previous code valid.
  await mailer.sendMail({
    to: email,
    subject: `${code} is your Fandeck sign-in code`,
    text: [
      `Your Fandeck sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email."
    ].join('\n\n')
  });
  await upsertCode(database, {
    emailHash: hashText(email),
    codeHash: hashCode(email, code),
    lifetimeMinutes: CODE_LIFETIME_MINUTES
  });
}

/**
 * Counts an attempt and deletes the code if it matches. Resolves to an error code or null instead
 * of rejecting, because a rollback would discard the attempt count.
 */
function consumeCode(database, email, code) {
  return database.runTransaction(async (transaction) => {
    const storedCode = await incrementAttemptCount(transaction, hashText(email));
    if (!storedCode) return 'code_invalid';
    if (storedCode.isExpired) return 'code_expired';
    if (storedCode.attemptCount > MAX_CODE_ATTEMPTS) return 'too_many_attempts';
    if (storedCode.codeHash !== hashCode(email, code)) return 'code_invalid';
    await deleteCode(transaction, hashText(email));
    return null;
  });
}

/** Resolves to `{ token, user }`. The first sign-in of `email` creates the user. */
export async function verifySignInCode(database, email, code) {
  const errorCode = await consumeCode(database, email, code);
  if (errorCode) throw new ApiError(errorCode, MESSAGE_BY_ERROR_CODE[errorCode]);

  return database.runTransaction(async (transaction) => {
    const user = await upsertUser(transaction, email);
    return { token: await createSession(transaction, user.id), user };
  });
}
