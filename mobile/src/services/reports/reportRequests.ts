import type { Report, ReportValues } from '@/types/reports';
import { callApi } from '../apiClient';

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs writes in turn, so that a slow autosave cannot undo a later publication or deletion. */
export function serializeWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  const result = lastWrite.then(write, write);
  lastWrite = result;
  return result;
}

export function fetchReport(id: string): Promise<Report> {
  return callApi((api) => api.GET('/api/v1/reports/{id}', { params: { path: { id } } }));
}

export function putReport(
  id: string,
  { pin, ...fields }: ReportValues,
  { draftOnly }: { draftOnly: boolean },
): Promise<Report> {
  const body = { ...fields, lat: pin?.lat, lng: pin?.lng, draftOnly };
  return callApi((api) => api.PUT('/api/v1/reports/{id}', { params: { path: { id } }, body }));
}
