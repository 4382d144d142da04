import AsyncStorage from '@react-native-async-storage/async-storage';
import { respondWithError, stubApi } from '@test/stubApi';
import { createReportValues } from '@/screens/reports/editor/reportForm';
import {
  findReportDraft,
  listReportDrafts,
  type ReportDraft,
  removeUserReportDrafts,
  restoreReportDrafts,
  saveReportDraft,
  useReportDraftStore,
} from '@/stores/reportDraftStore';
import { getLastTargets } from '@/stores/reportTargetStore';
import { useSessionStore } from '@/stores/sessionStore';
import { setServerUrl } from '../apiClient';
import { publishReport } from './publishReport';
import { syncReportDrafts } from './syncReportDrafts';

const VALUES = { ...createReportValues('2027-03-12', ['feed']), title: 'Tailing reds' };

const PUBLICATION_ROUTES = {
  'PUT /reports/reds': { status: 'draft' },
  'POST /reports/reds/publish': { status: 'published' },
};

function saveDraftFixture(overrides: Partial<ReportDraft> = {}) {
  return saveReportDraft({ id: 'reds', values: VALUES, state: 'pending', ...overrides });
}

/** Changes the title while the request is in flight. */
async function respondAfterEdit() {
  await saveDraftFixture({ values: { ...VALUES, title: 'Ten reds' } });
  return Response.json({ status: 'draft' });
}

beforeEach(async () => {
  setServerUrl('http://localhost');
  useSessionStore.setState({ token: 'token', userId: 'sam', businessId: 'business' });
  await AsyncStorage.clear();
  await restoreReportDrafts();
});

it('restores a draft after a restart', async () => {
  await saveDraftFixture();
  useReportDraftStore.setState({ drafts: {} });

  await restoreReportDrafts();

  expect(findReportDraft('reds')?.values.title).toBe('Tailing reds');
});

it.each([{ userId: 'jo' }, { businessId: 'other' }])('lists no draft for %o', async (session) => {
  await saveDraftFixture();

  useSessionStore.setState(session);

  expect(listReportDrafts()).toEqual([]);
});

it('removes the drafts of a deleted user only', async () => {
  await saveDraftFixture();
  useSessionStore.setState({ userId: 'jo' });
  await saveDraftFixture();

  await removeUserReportDrafts('sam');

  expect(await AsyncStorage.getAllKeys()).toEqual(['skiffbook.reportDraft.jo.business.reds']);
});

describe('syncReportDrafts', () => {
  it.each([
    ['synced', {}],
    ['revision', respondWithError(409, 'REPORT_PUBLISHED')],
    ['rejected', respondWithError(400, 'REPORT_BODY_TOO_LARGE')],
  ])('marks a draft as %s by the response', async (expectedState, response) => {
    stubApi({ 'PUT /reports/reds': response });
    await saveDraftFixture();

    await syncReportDrafts();

    expect(findReportDraft('reds')?.state).toBe(expectedState);
  });

  it('keeps a draft pending after a server error', async () => {
    stubApi({ 'PUT /reports/reds': respondWithError(500, 'INTERNAL_SERVER_ERROR') });
    await saveDraftFixture();

    await expect(syncReportDrafts()).rejects.toThrow();

    expect(findReportDraft('reds')?.state).toBe('pending');
  });

  it('keeps a draft pending when it changes during the request', async () => {
    stubApi({ 'PUT /reports/reds': respondAfterEdit });
    await saveDraftFixture();

    await syncReportDrafts();

    expect(findReportDraft('reds')?.state).toBe('pending');
  });

  it('does not send changes to a published report', async () => {
    stubApi({});
    await saveDraftFixture({ state: 'revision' });

    await syncReportDrafts();

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('publishReport', () => {
  it('removes the device’s copy', async () => {
    stubApi(PUBLICATION_ROUTES);
    await saveDraftFixture();

    await Promise.all([syncReportDrafts(), publishReport('reds', VALUES)]);

    expect(listReportDrafts()).toEqual([]);
  });

  it('remembers the targets', async () => {
    stubApi(PUBLICATION_ROUTES);

    await publishReport('reds', VALUES);

    expect(getLastTargets()).toEqual(['feed']);
  });

  it('sends nothing to a business that was selected during the wait', async () => {
    stubApi(PUBLICATION_ROUTES);
    const publication = publishReport('reds', VALUES);

    useSessionStore.setState({ businessId: 'other' });

    await expect(publication).rejects.toThrow('The session changed');
    expect(fetch).not.toHaveBeenCalled();
  });

  it('keeps text that was typed during the request', async () => {
    stubApi({ ...PUBLICATION_ROUTES, 'PUT /reports/reds': respondAfterEdit });
    await saveDraftFixture();

    await publishReport('reds', VALUES);

    expect(listReportDrafts()).toMatchObject([
      { state: 'revision', values: { title: 'Ten reds' } },
    ]);
  });
});
