/** Every error that the API returns. Clients rely on the codes. */
const ERROR_CATALOGUE = {
  invalid_request: { status: 400, title: 'The request is invalid' },
  invalid_reset_token: { status: 400, title: 'The reset token is invalid, used or expired' },
  weak_password: { status: 400, title: 'The password is too short' },
  sso_redirect_refused: { status: 400, title: 'redirectUri is not on the allow-list' },
  unauthenticated: { status: 401, title: 'The bearer token is missing, expired or revoked' },
  invalid_credentials: { status: 401, title: 'Incorrect e-mail or password' },
  sso_failed: { status: 401, title: 'The single sign-on response was refused' },
  subscription_inactive: { status: 403, title: "Your organisation's subscription is inactive" },
  forbidden: { status: 403, title: 'The operation requires the analyst role' },
  not_entitled: { status: 403, title: 'The organisation lacks the required entitlement' },
  sso_user_unknown: { status: 403, title: 'The user is not provisioned in this organisation' },
  not_found: { status: 404, title: 'The resource does not exist' },
  sso_domain_unknown: { status: 404, title: 'The domain has no single sign-on' },
  method_not_allowed: { status: 405, title: 'The resource does not support this method' },
  profile_limit_reached: { status: 409, title: 'The user has the maximum number of profiles' },
  stale_revision: { status: 409, title: 'The resource has a newer revision' },
  incident_closed: { status: 409, title: 'A closed incident cannot be changed' },
  incident_published: { status: 409, title: 'A published incident cannot be deleted' },
  idempotency_key_reused: { status: 409, title: 'The Idempotency-Key was used with another body' },
  no_device: { status: 409, title: 'The user has no registered device' },
  payload_too_large: { status: 413, title: 'The request body exceeds 1 MB' },
  unsupported_media_type: { status: 415, title: 'The Content-Type is not supported' },
  rate_limited: { status: 429, title: 'Too many requests' },
  internal_error: { status: 500, title: 'The server failed to handle the request' },
  push_failed: { status: 502, title: 'No push provider accepted the message' },
  sso_provider_unavailable: { status: 502, title: 'The identity provider did not respond' },
  database_unavailable: { status: 503, title: 'The database did not respond' },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(ERROR_CATALOGUE, value);
}

export class ApiError extends Error {
  readonly status: number;
  readonly title: string;

  constructor(
    readonly code: ErrorCode,
    readonly detail?: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(code);
    this.status = ERROR_CATALOGUE[code].status;
    this.title = ERROR_CATALOGUE[code].title;
  }
}
