import { useRef, useState } from 'react';

import { ApiError } from '@/api/client';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import type { Translate } from '@/locales/translator';
import { requestSignInCode, verifySignInCode, type SignInResult } from '@/services/authentication';

interface SignInOptions {
  /** Shown when the phone has no connection. */
  offlineText: string;
  onVerified(result: SignInResult): Promise<void>;
}

export interface SignInFailure {
  text: string;
  /** True when the server refused what was typed, so sending it again cannot succeed. */
  isInputRefused: boolean;
}

/** Each request resolves to whether it succeeded, and is ignored while another one runs. */
export interface SignInRequests {
  runningRequest: 'sendCode' | 'verifyCode' | null;
  failure: SignInFailure | null;
  clearFailure(): void;
  sendCode(email: string): Promise<boolean>;
  verifyCode(email: string, code: string): Promise<boolean>;
}

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

function describeRateLimit(retryAfterSeconds: number, t: Translate): string {
  const minuteCount = Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE);
  return minuteCount <= MINUTES_PER_HOUR
    ? t('auth.failure.rateLimitedMinutes', { count: minuteCount })
    : t('auth.failure.rateLimitedHours', { count: Math.ceil(minuteCount / MINUTES_PER_HOUR) });
}

function describeApiError({ code, retryAfterSeconds }: ApiError, t: Translate): SignInFailure {
  switch (code) {
    case 'invalid_request':
      return { text: t('validation.invalidEmail'), isInputRefused: true };
    case 'wrong_code':
      return { text: t('auth.failure.wrongCode'), isInputRefused: true };
    case 'expired_code':
      return { text: t('auth.failure.expiredCode'), isInputRefused: true };
    case 'too_many_attempts':
      return { text: t('auth.failure.tooManyAttempts'), isInputRefused: true };
    case 'rate_limited':
      return { text: describeRateLimit(retryAfterSeconds ?? SECONDS_PER_MINUTE, t), isInputRefused: false };
    case 'mail_unavailable':
      return { text: t('auth.failure.mailUnavailable'), isInputRefused: false };
    default:
      return { text: t('auth.failure.serverUnavailable'), isInputRefused: false };
  }
}

export function useSignIn({ offlineText, onVerified }: SignInOptions): SignInRequests {
  const adapters = useAdapters();
  const { language, t } = useLocalization();
  const [runningRequest, setRunningRequest] = useState<SignInRequests['runningRequest']>(null);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  // Autofill can report the same code twice before the next render, and a code has one use.
  const isRunning = useRef(false);

  async function describeFailure(error: unknown): Promise<SignInFailure> {
    if (!(error instanceof ApiError)) return { text: t('auth.failure.notStored'), isInputRefused: true };
    const isOffline = error.code === 'unreachable' && !(await adapters.network.isConnected());
    return isOffline ? { text: offlineText, isInputRefused: false } : describeApiError(error, t);
  }

  async function runRequest(name: SignInRequests['runningRequest'], send: () => Promise<void>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setRunningRequest(name);
    setFailure(null);
    try {
      await send();
      return true;
    } catch (error) {
      setFailure(await describeFailure(error));
      return false;
    } finally {
      isRunning.current = false;
      setRunningRequest(null);
    }
  }

  return {
    runningRequest,
    failure,
    clearFailure: () => setFailure(null),
    sendCode: (email) => runRequest('sendCode', () => requestSignInCode(adapters, email, language)),
    verifyCode: (email, code) =>
      runRequest('verifyCode', async () => onVerified(await verifySignInCode(adapters, email, code))),
  };
}
