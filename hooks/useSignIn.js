import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, isCompleteEmail, normalizeEmail, parseCode } from '../libs/sync/signInInput';
import { FAILURE_KINDS } from '../network/ApiError';
import { showToast } from './toast';
import { useAccountAction } from './useAccountAction';
import { useCountdown } from './useCountdown';
import { useSyncStore } from './useStores';

const RESEND_DELAY_SECONDS = 30;
/** Failures of what was typed, as opposed to failures of the connection or the server. */
const INPUT_FAILURES = [
  FAILURE_KINDS.codeExpired,
  FAILURE_KINDS.codeInvalid,
  FAILURE_KINDS.invalidRequest,
  FAILURE_KINDS.tooManyAttempts
];

/** The state of the sign-in form: the email, then the code, then an owner conflict if any. */
export function useSignIn() {
  const { t } = useTranslation();
  const requestCode = useSyncStore((state) => state.requestCode);
  const signIn = useSyncStore((state) => state.signIn);
  const { runningAction, failure, runAction, clearFailure } = useAccountAction();
  const { secondsLeft, startCountdown } = useCountdown();
  const [emailText, setEmailText] = useState('');
  const [recipient, setRecipient] = useState(null);
  const [code, setCode] = useState('');
  const [validationError, setValidationError] = useState(null);
  const [ownerConflict, setOwnerConflict] = useState(null);
  const isInputFailure = INPUT_FAILURES.includes(failure?.kind);

  function clearErrors() {
    setValidationError(null);
    clearFailure();
  }

  async function sendCode(email) {
    setValidationError(null);
    await requestCode(email);
    setRecipient(email);
    setCode('');
    startCountdown(RESEND_DELAY_SECONDS);
  }

  async function verifyCode(completeCode) {
    const verifyFailure = await runAction('verify', async () => {
      setOwnerConflict(await signIn(recipient, completeCode));
    });
    if (INPUT_FAILURES.includes(verifyFailure?.kind)) setCode('');
  }

  return {
    emailText,
    /** The email that a code was sent to, or null in the first step. */
    recipient,
    code,
    ownerConflict,
    runningAction,
    secondsUntilResend: secondsLeft,
    fieldError: validationError ?? (isInputFailure ? failure.message : null),
    formError: failure && !isInputFailure ? failure.message : null,

    changeEmail(text) {
      setEmailText(text);
      clearErrors();
    },

    submitEmail() {
      const email = normalizeEmail(emailText);
      if (isCompleteEmail(email)) runAction('send', () => sendCode(email));
      else setValidationError(t('sync.failures.invalidRequest'));
    },

    changeCode(text) {
      const nextCode = parseCode(text);
      if (nextCode === code || runningAction) return;
      setCode(nextCode);
      clearErrors();
      if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    },

    submitCode() {
      if (code.length === CODE_LENGTH) verifyCode(code);
      else setValidationError(t('sync.signIn.incompleteCode'));
    },

    resendCode() {
      runAction('send', async () => {
        await sendCode(recipient);
        showToast({ message: t('sync.signIn.resent') });
      });
    },

    returnToEmail() {
      setRecipient(null);
      setOwnerConflict(null);
      clearErrors();
    }
  };
}
