import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { useUnpublishReport } from '@/services/reportService';
import { requestConfirmation } from '@/stores/confirmationStore';
import type { Report } from '@/types/reports';
import { reportOutcome } from '@/utils/feedback';
import { useReportDeletion } from '../useReportDeletion';

const TITLE = 'Report options';

export function ReportMenu({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const unpublishReport = useUnpublishReport(report.id);
  const requestDeletion = useReportDeletion(report.id, report.status === 'published');
  const [isOpen, setIsOpen] = useState(false);
  const { url } = report;

  async function requestUnpublication(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Unpublish this report?',
      message: 'It moves to Drafts, and its link stops working until you publish it again.',
      confirmLabel: 'Unpublish',
      cancelLabel: 'Keep it live',
    });
    if (isConfirmed && (await reportOutcome(unpublishReport.mutateAsync(), 'Moved to Drafts'))) {
      navigation.goBack();
    }
  }

  const actions: SheetAction[] = [];
  if (url) {
    actions.push(
      {
        label: 'Copy link',
        icon: 'link-outline',
        onPress: () => reportOutcome(setStringAsync(url), 'Link copied'),
      },
      {
        label: 'Unpublish',
        icon: 'eye-off-outline',
        tone: 'warning',
        onPress: requestUnpublication,
      },
    );
  }
  actions.push({
    label: 'Delete report',
    icon: 'trash-outline',
    tone: 'danger',
    onPress: requestDeletion,
  });

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={TITLE} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={TITLE} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
