import { ApiError, type ApiFailure } from '../api/Api';

/** Why the device could not get the server's dataset, by what the user can do about it. */
export type UpdateFailure =
  'offline' | 'interrupted' | 'intercepted' | 'server' | 'damaged' | 'app_too_old' | 'storage';

export class UpdateError extends Error {
  constructor(
    readonly failure: UpdateFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const FROM_API: Record<ApiFailure, UpdateFailure> = {
  unreachable: 'offline',
  timeout: 'offline',
  truncated: 'interrupted',
  intercepted: 'intercepted',
  grid_not_covered: 'server',
  grid_not_ready: 'server',
  server_error: 'server',
  invalid_response: 'server',
};

export function failureOf(error: unknown): UpdateFailure {
  if (error instanceof UpdateError) return error.failure;
  // All else that an update does is to read and write on the device.
  return error instanceof ApiError ? FROM_API[error.failure] : 'storage';
}
