import type { AccountErrorCode } from './accounts';
import type { BreakoutErrorCode } from './breakouts';
import type { ChatErrorCode } from './chat';
import type { FileErrorCode } from './files';
import type { LayoutErrorCode } from './layout';
import type { MediaErrorCode } from './media';
import type { MeetingErrorCode } from './meetings';
import type { ParticipantErrorCode } from './participants';
import type { RecordingErrorCode } from './recordings';
import type { ShareErrorCode } from './shares';

export type CommonErrorCode =
  | 'invalid_request'
  | 'payload_too_large'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'too_many_attempts'
  | 'rate_limited'
  | 'internal_error'
  // The last two are raised by the client.
  | 'timeout'
  | 'network_unavailable';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | BreakoutErrorCode
  | ChatErrorCode
  | FileErrorCode
  | LayoutErrorCode
  | MediaErrorCode
  | MeetingErrorCode
  | ParticipantErrorCode
  | RecordingErrorCode
  | ShareErrorCode;

export type ErrorDetails = Record<string, string | number>;

export interface ErrorBody {
  code: ErrorCode;
  /** Technical English for developers. The app shows the translation of `code`. */
  message: string;
  details?: ErrorDetails;
}

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }

  static fromBody({ code, message, details }: ErrorBody): AppError {
    return new AppError(code, message, details);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is AppError & { code: Code } {
  return error instanceof AppError && codes.some((code) => code === error.code);
}
