import { ApiError, NetworkError } from '@rowrose/contract';

/** A local failure whose message is written for the user. */
export class DeviceError extends Error {}

export function getErrorMessage(error: unknown): string {
  const isUserFacing =
    error instanceof ApiError || error instanceof NetworkError || error instanceof DeviceError;
  return isUserFacing ? error.message : 'Something went wrong. Try again.';
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
