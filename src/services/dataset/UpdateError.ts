import { ApiError, type ApiFailure } from '../api/Api';

/** Why the device could not get the server's dataset, by what the user can do about it. */
export type UpdateFailure = 'offline' | 'server' | 'damaged' | 'app_too_old' | 'storage';

export class UpdateError extends Error {
  constructor(
    readonly failure: UpdateFailure,
    options?: ErrorOptions,
  ) {
    super(`The dataset could not be updated: ${failure}`, options);
  }
}

const FROM_API: Record<ApiFailure, UpdateFailure> = {
  unreachable: 'offline',
  timeout: 'offline',
  bad_reply: 'offline',
  not_found: 'server',
  not_ready: 'server',
  server_error: 'server',
};

export function failureOf(error: unknown): UpdateFailure {
  if (error instanceof UpdateError) return error.failure;
  // All else that an update does is to read and write on the device.
  return error instanceof ApiError ? FROM_API[error.failure] : 'storage';
}
