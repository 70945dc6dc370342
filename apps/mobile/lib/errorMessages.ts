import { AppError, hasErrorCode } from '@xinglin/protocol';
import { t } from './i18n';
import { catalog } from './i18n/catalog';
import { formatDayAndTime } from './time';

/** An error's `details` fill the placeholders of its message. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof AppError) || !(error.code in catalog.errors)) {
    return t('errors.internal_error');
  }
  if (error.code === 'meeting_not_open' && error.details?.startAt) {
    return t('join.notOpen', { startTime: formatDayAndTime(error.details.startAt) });
  }
  return t(`errors.${error.code}`, error.details);
}

function isFieldErrorCode(code: string): code is keyof typeof catalog.fieldErrors {
  return code in catalog.fieldErrors;
}

/** `code` is the validation message of a schema in the protocol package. */
export function getFieldErrorMessage(code: string): string {
  return t(isFieldErrorCode(code) ? `fieldErrors.${code}` : 'errors.invalid_request');
}

/** Whether sending the same request again could succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'network_unavailable', 'internal_error', 'rate_limited');
}
