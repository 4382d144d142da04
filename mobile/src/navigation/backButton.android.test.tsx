import { renderApp } from '@test/renderApp';
import { respondWithError, type StubRoutes } from '@test/stubApi';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { answerConfirmation } from '@/stores/confirmationStore';

const DISCARD_TITLE = 'Discard your changes?';

function pressBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openNameEditor(routes?: StubRoutes) {
  await renderApp({ path: 'settings', routes });
  await userEvent.press(await screen.findByText('Name'));
}

function changeName() {
  return userEvent.paste(screen.getByLabelText('Your name'), 'Sam Reyes');
}

/** Leaves the editor during its save. Returns a function that lets the server respond. */
async function leaveDuringSave(respond: (request: Request) => Response | Promise<Response>) {
  let resolveResponse = () => {};
  const responsePromise = new Promise<void>((resolve) => (resolveResponse = resolve));
  await openNameEditor({
    'PATCH /account': (request: Request) => responsePromise.then(() => respond(request)),
  });
  await changeName();
  await userEvent.press(screen.getByRole('button', { name: 'Save name' }));
  await pressBack();
  return resolveResponse;
}

afterEach(() => answerConfirmation(false));

it('closes an unchanged form', async () => {
  await openNameEditor();

  await pressBack();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('asks before closing a changed form', async () => {
  await openNameEditor();
  await changeName();

  await pressBack();

  expect(screen.getByText(DISCARD_TITLE)).toBeVisible();
});

it('closes the dialog and keeps the changed form', async () => {
  await openNameEditor();
  await changeName();
  await pressBack();

  await pressBack();

  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam Reyes');
});

it('closes a sheet and keeps its screen', async () => {
  await renderApp({ path: 'more' });
  await userEvent.press(await screen.findByRole('button', { name: 'Switch business' }));

  // Android sends the key to an open modal, not to BackHandler.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

it('stays on the current screen when the save of a closed form succeeds', async () => {
  const resolveResponse = await leaveDuringSave(() => Response.json({}));

  resolveResponse();
  await screen.findByText('Name saved');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('shows a toast when the save of a closed form fails', async () => {
  const resolveResponse = await leaveDuringSave(respondWithError(403, 'FORBIDDEN'));

  resolveResponse();

  expect(await screen.findByText(/^Your role doesn’t allow that/)).toBeOnTheScreen();
});
