import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { RichTextControls } from '../RichTextEditor';
import { NativeRichTextEditor } from './NativeRichTextEditor';

/** Renders the real bridge over a mock WebView, which records the messages that it is sent. */
function renderEditor() {
  const postMessage = jest.fn();
  const props = {
    label: 'Report',
    placeholder: 'How was the bite?',
    height: 180,
    onChange: jest.fn(),
    renderToolbar: jest.fn(),
  };
  render(<NativeRichTextEditor {...props} html="<p>Calm</p>" />, {
    createNodeMock: () => ({ postMessage, injectJavaScript: jest.fn() }),
  });
  return {
    onChange: props.onChange,
    setHtml: (html: string) => screen.rerender(<NativeRichTextEditor {...props} html={html} />),
    getControls: (): RichTextControls => props.renderToolbar.mock.lastCall[0],
    getLastAction: () => JSON.parse(postMessage.mock.lastCall[0]).payload,
  };
}

function getWebView() {
  return screen.getByLabelText('Report', { includeHiddenElements: true });
}

function receiveMessage(type: string, payload?: object) {
  const nativeEvent = { data: JSON.stringify({ type, payload }) };
  return act(async () => getWebView().props.onMessage({ nativeEvent }));
}

beforeEach(() => jest.useFakeTimers());

it('loads the given HTML', () => {
  renderEditor();

  expect(getWebView().props.injectedJavaScriptBeforeContentLoaded).toContain('"<p>Calm</p>"');
});

it('reports the HTML after an edit', async () => {
  const { onChange, getLastAction } = renderEditor();

  await receiveMessage('content-update');
  await receiveMessage('send-html-back', { ...getLastAction().payload, content: '<p>Windy</p>' });

  expect(onChange).toHaveBeenCalledWith('<p>Windy</p>');
});

it.each([
  ['bold', { type: 'toggle-bold' }],
  ['italic', { type: 'toggle-italic' }],
  ['heading', { type: 'toggle-heading', payload: 2 }],
  ['bulletList', { type: 'toggle-bulletList' }],
  ['orderedList', { type: 'toggle-orderedList' }],
] as const)('sends the command for %s', (format, expectedAction) => {
  const { getControls, getLastAction } = renderEditor();

  getControls().formats[format].toggleFormat();

  expect(getLastAction()).toEqual(expectedAction);
});

it.each([
  ['https://example.com', 'https://example.com'],
  [null, ''],
])('sends the link %j as %j', (url, expectedPayload) => {
  const { getControls, getLastAction } = renderEditor();

  getControls().setLink(url);

  expect(getLastAction()).toEqual({ type: 'set-link', payload: expectedPayload });
});

it('passes the state of the selection to the toolbar', async () => {
  const { getControls } = renderEditor();

  await receiveMessage('stateUpdate', { headingLevel: 2, canSetLink: true, isBoldActive: false });

  expect(getControls()).toMatchObject({
    hasSelection: true,
    formats: { heading: { isActive: true }, bold: { isActive: false } },
  });
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reloads the latest HTML after %s',
  (eventName) => {
    renderEditor().setHtml('<p>Windy</p>');

    fireEvent(getWebView(), eventName);

    expect(getWebView().props.injectedJavaScriptBeforeContentLoaded).toContain('"<p>Windy</p>"');
  },
);
