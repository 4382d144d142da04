import { Placeholder } from '@tiptap/extensions';
import { type ChainedCommands, type Editor, EditorContent, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { type ReactElement, useState } from 'react';
import {
  buildEditorCss,
  HEADING_LEVEL,
  type RichTextControls,
  type RichTextEditorProps,
  type TextFormat,
} from '@/adapters/RichTextEditor';
import { useColors } from '@/hooks/useColors';

const FORMAT_EXTENSIONS = StarterKit.configure({
  heading: { levels: [HEADING_LEVEL] },
  link: { openOnClick: false },
  blockquote: false,
  code: false,
  codeBlock: false,
  horizontalRule: false,
  strike: false,
  trailingNode: false,
  underline: false,
});

function createControls(editor: Editor): RichTextControls {
  const createFormat = (
    format: TextFormat,
    addCommand: (chain: ChainedCommands) => ChainedCommands,
  ): RichTextControls['formats'][TextFormat] => ({
    isActive: editor.isActive(format),
    toggleFormat: () => addCommand(editor.chain().focus()).run(),
  });
  return {
    isFocused: editor.isFocused,
    hasSelection: !editor.state.selection.empty,
    formats: {
      bold: createFormat('bold', (chain) => chain.toggleBold()),
      italic: createFormat('italic', (chain) => chain.toggleItalic()),
      heading: createFormat('heading', (chain) => chain.toggleHeading({ level: HEADING_LEVEL })),
      bulletList: createFormat('bulletList', (chain) => chain.toggleBulletList()),
      orderedList: createFormat('orderedList', (chain) => chain.toggleOrderedList()),
    },
    linkUrl: (editor.getAttributes('link').href as string | undefined) ?? null,
    setLink: (href): void => {
      const chain = editor.chain().focus().extendMarkRange('link');
      (href ? chain.setLink({ href }) : chain.unsetLink()).run();
    },
    blurEditor: () => editor.commands.blur(),
  };
}

/** Runs Tiptap, the engine of the phone's editor, in the page instead of a WebView. */
export function BrowserRichTextEditor(props: RichTextEditorProps): ReactElement {
  const [initialOptions] = useState(() => ({
    content: props.html,
    extensions: [FORMAT_EXTENSIONS, Placeholder.configure({ placeholder: props.placeholder })],
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': props.label, 'aria-multiline': 'true' },
    },
  }));
  const editor = useEditor({
    ...initialOptions,
    shouldRerenderOnTransaction: true,
    onUpdate: (event) => props.onChange(event.editor.getHTML()),
  });
  return (
    <>
      <style>{buildEditorCss(useColors(), 1)}</style>
      <EditorContent editor={editor} style={{ height: props.height, overflowY: 'auto' }} />
      {props.renderToolbar(createControls(editor))}
    </>
  );
}
