import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ReportTarget } from '@/types/reports';
import { useSessionStore } from './sessionStore';

/** The targets of the last publication, by user and business. */
const useReportTargetStore = create<Record<string, ReportTarget[] | undefined>>()(
  persist(() => ({}), {
    name: 'skiffbook.reportTargets',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function getSessionKey(): string {
  const { userId, businessId } = useSessionStore.getState();
  return `${userId}.${businessId}`;
}

export function getLastTargets(): ReportTarget[] | undefined {
  return useReportTargetStore.getState()[getSessionKey()];
}

export function saveLastTargets(targets: ReportTarget[]): void {
  useReportTargetStore.setState({ [getSessionKey()]: targets });
}
