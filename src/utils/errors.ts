import { ERROR_MESSAGES, type ErrorCode } from '@/constants/errorMessages';

/** An expected failure. `message` is technical; `code` selects the text that users see. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Unwinds an operation that the user canceled. It is never reported as a failure. */
export class OperationCanceled extends Error {
  constructor() {
    super('The operation was canceled by the user');
    this.name = 'OperationCanceled';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.includes(getErrorCode(error));
}

export function getUserMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCanceled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new OperationCanceled();
}

/** Waits for `operation` and discards its outcome. Only for a step that the caller can do without. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await Promise.allSettled([operation]);
}

/** Resolves to null if `operation` rejects with one of `codes`. */
export async function ignoreErrorCodes<Result>(
  operation: Promise<Result>,
  ...codes: ErrorCode[]
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, ...codes)) return null;
    throw error;
  }
}

export function throwFirstRejection(results: PromiseSettledResult<unknown>[]): void {
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw rejection.reason;
}
