import { assertPermission, type Member } from '../common/access/member.js';
import { BadRequestError } from '../common/errors/api-error.js';
import type { ReportFields } from './reports.repository.js';

function createFieldError(code: string, fieldName: string): BadRequestError {
  const message = `${fieldName} of a published report must not be empty`;
  return new BadRequestError(code, message, { fields: { [fieldName]: message } });
}

/** The rules for whatever goes live: a first publication, and every update after it. */
export function assertPublishable(
  member: Member,
  { title, bodyText, targets }: Pick<ReportFields, 'title' | 'bodyText' | 'targets'>,
): void {
  if (targets.includes('website')) assertPermission(member, 'editWebsite');
  if (title === '') throw createFieldError('REPORT_TITLE_REQUIRED', 'title');
  if (bodyText === '') throw createFieldError('REPORT_BODY_REQUIRED', 'bodyHtml');
  if (targets.length === 0) throw createFieldError('VALIDATION_FAILED', 'targets');
}
