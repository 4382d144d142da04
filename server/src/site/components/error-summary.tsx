import { alertCircle } from 'ionicons/icons';
import type { VNode } from 'preact';
import type { TextFields } from '../http/page.decorators.js';
import { hasErrors } from '../http/validate-form.js';
import { Notice } from './notice.js';

/** Lists a form's errors at its top, each linked to the element whose id is the field's name. */
export function ErrorSummary({
  title,
  errors,
}: {
  title: string;
  errors: TextFields;
}): VNode | null {
  if (!hasErrors(errors)) return null;
  return (
    <Notice tone="danger" icon={alertCircle}>
      <strong>{title}</strong>
      {Object.entries(errors).map(([name, message]) => (
        <a class="error-link" href={`#${name}`}>
          {message}
        </a>
      ))}
    </Notice>
  );
}
