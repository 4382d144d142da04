import { h, type VNode } from 'preact';
import type { FormState } from '../http/validate-form.js';

interface TextFieldProps {
  form: FormState;
  name: string;
  label: string;
  type?: 'text' | 'email' | 'tel' | 'multiline';
  maxLength: number;
  autoComplete?: string;
  hint?: string;
  isOptional?: boolean;
}

export function TextField({
  form,
  name,
  label,
  type = 'text',
  maxLength,
  autoComplete,
  hint,
  isOptional = false,
}: TextFieldProps): VNode {
  const error = form.errors[name];
  const note = error ?? hint;
  const noteId = `${name}-note`;
  const attributes = {
    id: name,
    name,
    class: 'input',
    value: form.values[name],
    maxLength,
    autoComplete,
    required: !isOptional,
    'aria-invalid': error !== undefined,
    'aria-describedby': note && noteId,
  };
  return (
    <div class="field">
      <label class="field-label" for={name}>
        {label} {isOptional && <span class="caption">(optional)</span>}
      </label>
      {type === 'multiline' ? (
        <textarea {...attributes} rows={3} />
      ) : (
        h('input', { ...attributes, type })
      )}
      {note && (
        <p id={noteId} class={error ? 'field-error' : 'caption'}>
          {note}
        </p>
      )}
    </div>
  );
}
