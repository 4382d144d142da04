import {
  BoldBridge,
  type BridgeState,
  BulletListBridge,
  CoreBridge,
  type EditorBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  RichText,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import { type ReactElement, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import {
  buildEditorCss,
  HEADING_LEVEL,
  type RichTextControls,
  type RichTextEditorProps,
} from '../RichTextEditor';

interface WebViewEditorProps extends RichTextEditorProps {
  css: string;
  onProcessExit: () => void;
}

const THEME = { webview: { backgroundColor: 'transparent' } };

/** `state` is empty until the WebView has sent its first update. */
function createControls(editor: EditorBridge, state: Partial<BridgeState>): RichTextControls {
  return {
    isFocused: state.isFocused ?? false,
    hasSelection: state.canSetLink ?? false,
    formats: {
      bold: { isActive: state.isBoldActive ?? false, toggleFormat: editor.toggleBold },
      italic: { isActive: state.isItalicActive ?? false, toggleFormat: editor.toggleItalic },
      heading: {
        isActive: state.headingLevel !== undefined,
        toggleFormat: () => editor.toggleHeading(HEADING_LEVEL),
      },
      bulletList: {
        isActive: state.isBulletListActive ?? false,
        toggleFormat: editor.toggleBulletList,
      },
      orderedList: {
        isActive: state.isOrderedListActive ?? false,
        toggleFormat: editor.toggleOrderedList,
      },
    },
    linkUrl: state.activeLink ?? null,
    // The bridge removes a link for an empty string, and ignores null.
    setLink: (url) => editor.setLink(url ?? ''),
    blurEditor: editor.blur,
  };
}

function WebViewEditor(props: WebViewEditorProps): ReactElement {
  const [initialOptions] = useState(() => ({
    initialContent: props.html,
    // Pasted content is reduced to these formats, which are those that the server keeps.
    bridgeExtensions: [
      CoreBridge.configureCSS(props.css),
      PlaceholderBridge.configureExtension({ placeholder: props.placeholder }),
      HeadingBridge.configureExtension({ levels: [HEADING_LEVEL] }),
      BoldBridge,
      ItalicBridge,
      BulletListBridge,
      OrderedListBridge,
      ListItemBridge,
      LinkBridge,
      HardBreakBridge,
      HistoryBridge,
    ],
  }));
  const editor: EditorBridge = useEditorBridge({
    ...initialOptions,
    theme: THEME,
    onChange: () => void editor.getHTML().then(props.onChange),
  });
  const state = useBridgeState(editor);
  return (
    <>
      <View style={{ height: props.height }}>
        <RichText
          editor={editor}
          accessibilityLabel={props.label}
          nestedScrollEnabled
          onContentProcessDidTerminate={props.onProcessExit}
          onRenderProcessGone={props.onProcessExit}
        />
      </View>
      {props.renderToolbar(createControls(editor, state))}
    </>
  );
}

/** Loads the latest `html` again after a change of theme, or when the system ends the WebView. */
export function NativeRichTextEditor(props: RichTextEditorProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Android's WebView applies the system's text size by itself.
  const css = buildEditorCss(useColors(), Platform.OS === 'ios' ? fontScale : 1);
  const [exitCount, setExitCount] = useState(0);
  return (
    <WebViewEditor
      key={`${exitCount}:${css}`}
      {...props}
      css={css}
      onProcessExit={() => setExitCount(exitCount + 1)}
    />
  );
}
