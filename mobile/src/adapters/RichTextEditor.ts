import type { ReactNode } from 'react';
import { type Colors, FONT_FAMILIES } from '@/constants/tokens';

export type TextFormat = 'bold' | 'italic' | 'heading' | 'bulletList' | 'orderedList';

export const HEADING_LEVEL = 2;

/** The state of the selection, and the commands that act on it. */
export interface RichTextControls {
  isFocused: boolean;
  hasSelection: boolean;
  formats: Record<TextFormat, { isActive: boolean; toggleFormat: () => void }>;
  linkUrl: string | null;
  /** Links the selection to `url`, or removes its link. */
  setLink: (url: string | null) => void;
  blurEditor: () => void;
}

export interface RichTextEditorProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  /** The latest value. The editor reads it only when it loads. */
  html: string;
  onChange: (html: string) => void;
  /** Longer text scrolls. */
  height: number;
  renderToolbar: (controls: RichTextControls) => ReactNode;
}

export function buildEditorCss(colors: Colors, fontScale: number): string {
  return `
    .ProseMirror {
      box-sizing: border-box;
      min-height: 100%;
      padding: 12px 16px;
      outline: none;
      color: ${colors.text};
      caret-color: ${colors.link};
      font: ${15 * fontScale}px/1.6 ${FONT_FAMILIES.regular}, system-ui, sans-serif;
    }
    .ProseMirror p { margin: 0; }
    .ProseMirror h2 { margin: 0; font-size: 1.15em; }
    .ProseMirror ul, .ProseMirror ol { margin: 0; padding-left: 1.5em; list-style: revert; }
    .ProseMirror > :not(:first-child) { margin-top: 0.6em; }
    .ProseMirror h2, .ProseMirror strong { font-weight: 600; }
    .ProseMirror a { color: ${colors.link}; text-decoration: underline; }
    .ProseMirror .is-editor-empty:first-child::before {
      content: attr(data-placeholder);
      float: left;
      height: 0;
      color: ${colors.textMuted};
      pointer-events: none;
    }`;
}
