/** `code` is the server's problem code, or `unreachable`, `timeout` or `invalid_response`. */
export interface ApiError {
  code: string;
}

export const CONNECTION_REQUIRED_MESSAGE = 'Connection required. Check your network and try again.';

const MESSAGE_BY_CODE: Record<string, string> = {
  unreachable: CONNECTION_REQUIRED_MESSAGE,
  timeout: 'Farwatch is taking too long to answer. Try again.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'Incorrect e-mail or password',
  subscription_inactive: "Your organisation's subscription is inactive",
  forbidden: 'Only analysts can do this.',
  not_entitled: "This isn't part of your organisation's subscription.",
  not_found: 'This is no longer available.',
};

export function getErrorCode(error: unknown): string | undefined {
  return (error as Partial<ApiError> | undefined)?.code;
}

export function isUnreachable(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'unreachable' || code === 'timeout';
}

/** Returns the text for the user. A feature passes the text for its own codes in `messageByCode`. */
export function describeError(error: unknown, messageByCode: Record<string, string> = {}): string {
  const code = getErrorCode(error) ?? '';
  return messageByCode[code] ?? MESSAGE_BY_CODE[code] ?? 'Something went wrong. Try again.';
}
