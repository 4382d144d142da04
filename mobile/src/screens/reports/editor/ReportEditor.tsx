import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FormError } from '@/components/form/FormError';
import { FormScrollView } from '@/components/form/FormScrollView';
import { PhotosField } from '@/components/photo/PhotosField';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Text } from '@/components/Text';
import type { EditableReport } from '@/services/reports/loadEditableReport';
import { useIsOffline } from '@/stores/connectivityStore';
import { useReportDraftState } from '@/stores/reportDraftStore';
import { BodyField } from './BodyField';
import { DetailChips } from './DetailChips';
import { DiscardButton } from './DiscardButton';
import { MAX_PHOTO_COUNT } from './reportForm';
import { SpeciesField } from './SpeciesField';
import { TargetsField } from './TargetsField';
import { TitleField } from './TitleField';
import { useReportForm } from './useReportForm';

function SaveStatus({ reportId }: { reportId: string }): ReactElement | null {
  const state = useReportDraftState(reportId);
  const isOffline = useIsOffline();
  if (!state) return null;
  const labelsByState = {
    pending: isOffline ? 'Saved on phone' : 'Saving…',
    synced: 'Draft saved',
    rejected: 'Saved on phone',
    revision: 'Changes not live',
  };
  return (
    <Text variant="caption" color="textMuted">
      {labelsByState[state]}
    </Text>
  );
}

export function ReportEditor({ report }: { report: EditableReport }): ReactElement {
  const form = useReportForm(report);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const isPublished = report.status === 'published';

  const header = (
    <ScreenHeader kind="editor" title={report.status === 'new' ? 'New report' : 'Edit report'}>
      <SaveStatus reportId={report.id} />
    </ScreenHeader>
  );
  const footer = (
    <>
      <FormError form={form} />
      <Button
        icon="paper-plane"
        label={isPublished ? 'Update' : 'Publish'}
        isLoading={isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormScrollView>
        <View className="gap-3 px-4 pb-6 pt-0.5">
          <PhotosField control={control} name="photoIds" maxCount={MAX_PHOTO_COUNT} />
          <View>
            <TitleField control={control} />
            <DetailChips control={control} />
            <SpeciesField control={control} />
            <BodyField control={control} />
          </View>
          <TargetsField
            control={control}
            isOnWebsite={isPublished && report.values.targets.includes('website')}
          />
          {!isSubmitting && <DiscardButton report={report} />}
        </View>
      </FormScrollView>
    </Screen>
  );
}
