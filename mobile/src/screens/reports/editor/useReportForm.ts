import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useZodForm, type ZodForm } from '@/components/form/useZodForm';
import { usePermission } from '@/hooks/useAccount';
import type { EditableReport } from '@/services/reports/loadEditableReport';
import { usePublishReport } from '@/services/reportService';
import { findReportDraft, saveReportDraft } from '@/stores/reportDraftStore';
import type { ReportValues } from '@/types/reports';
import { showSuccess, showToast } from '@/utils/feedback';
import type { ReportsTabParams } from '../routes';
import { useShareReport } from '../useShareReport';
import { hasContent, reportSchema } from './reportForm';

type ReportForm = ZodForm<ReportValues, ReportValues>;

/** Writes every change to the device at once. `watchReportDrafts` takes it to the server. */
function useAutosave({ subscribe, getValues }: ReportForm, { id, status }: EditableReport): void {
  useEffect(() => {
    let savedJson = JSON.stringify(getValues());

    function saveValues(): void {
      const values = getValues();
      const json = JSON.stringify(values);
      const isUntouched = status === 'new' && !hasContent(values) && !findReportDraft(id);
      if (json === savedJson || isUntouched) return;
      savedJson = json;
      saveReportDraft({ id, values, state: status === 'published' ? 'revision' : 'pending' }).catch(
        () => showToast('error', 'Couldn’t save to this phone. Free up some storage.'),
      );
    }

    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [subscribe, getValues, id, status]);
}

export function useReportForm(report: EditableReport): ReportForm {
  const navigation = useNavigation();
  const canEditWebsite = usePermission('editWebsite');
  const publishReport = usePublishReport(report.id);
  const shareReport = useShareReport();
  const isUpdate = report.status === 'published';
  const targets = report.values.targets.filter((target) => canEditWebsite || target !== 'website');

  function leaveEditor(): void {
    const params: ReportsTabParams = { view: 'published', liveReportId: report.id };
    if (isUpdate) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Reports', params }));
  }

  async function submitReport(values: ReportValues): Promise<void> {
    // React Native's own Keyboard cannot dismiss a keyboard that a WebView opened.
    void KeyboardController.dismiss();
    const liveReport = await publishReport.mutateAsync(values);
    showSuccess(isUpdate ? 'Report updated' : 'Report published');
    // The guide may have closed the editor while the photos were uploading.
    if (navigation.isFocused()) leaveEditor();
    const wasShared = isUpdate && targets.includes('social');
    if (values.targets.includes('social') && !wasShared) void shareReport(liveReport);
  }

  const form = useZodForm({
    schema: reportSchema,
    defaultValues: { ...report.values, targets },
    onSubmit: submitReport,
    fieldsByErrorCode: {
      REPORT_TITLE_REQUIRED: 'title',
      REPORT_BODY_REQUIRED: 'bodyHtml',
      REPORT_BODY_TOO_LARGE: 'bodyHtml',
      REPORT_BODY_TOO_DEEP: 'bodyHtml',
    },
  });
  useAutosave(form, report);
  return form;
}
