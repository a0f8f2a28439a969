const API_ERRORS = {
  invalid_request: { status: 400, message: 'The request body is invalid.' },
  unsupported_interface: { status: 400, message: 'This interface version is not supported.' },
  invalid_credentials: { status: 401, message: 'The user name or password is incorrect.' },
  session_expired: { status: 401, message: 'The session has expired.' },
  forbidden: { status: 403, message: 'This account may only view rooms.' },
  maintenance_expired: { status: 403, message: 'The software maintenance contract has expired.' },
  room_not_found: { status: 404, message: 'The room does not exist.' },
  rate_limited: { status: 429, message: 'Too many attempts. Try again in a minute.' },
  internal_error: { status: 500, message: 'The server could not process the request.' },
} as const;

export function createErrorResponse(code: keyof typeof API_ERRORS): Response {
  const { status, message } = API_ERRORS[code];
  return Response.json({ error: { code, message } }, { status });
}
