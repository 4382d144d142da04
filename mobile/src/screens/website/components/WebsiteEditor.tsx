import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { Banner } from '@/components/Banner';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useBusiness } from '@/hooks/useAccount';
import type { SitePage } from '@/services/websiteService';
import { showError } from '@/utils/feedback';
import { useWebsiteForm } from '../useWebsiteForm';
import { GalleryTab } from './GalleryTab';
import { HomeTab } from './HomeTab';
import { PreviewTab } from './PreviewTab';

const TAB_OPTIONS = [
  { value: 'home', label: 'Home' },
  { value: 'gallery', label: 'Gallery' },
  { value: 'preview', label: 'Preview' },
] as const;

export function WebsiteEditor({ sitePage }: { sitePage: SitePage }): ReactElement {
  const { name, websiteUrl } = useBusiness();
  const { shareLink } = useAdapters();
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('home');
  const form = useWebsiteForm(sitePage);
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });

  const header = (
    <ScreenHeader title="Website">
      <IconButton
        icon="share-outline"
        label="Share website link"
        onPress={() => shareLink(name, websiteUrl).catch(showError)}
      />
    </ScreenHeader>
  );
  const footer = isDirty && (
    <>
      <FormError form={form} />
      {tab !== 'home' && (errors.headline ?? errors.about) && (
        <Banner
          tone="danger"
          title="Some text on Home is too long"
          action={{ label: 'Fix it', onPress: () => setTab('home') }}
        />
      )}
      <SubmitButton form={form} label="Publish changes" />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <DiscardGuard form={form} />
      <View className="px-4 pb-3">
        <SegmentedControl label="Section" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      </View>
      {tab === 'home' && <HomeTab control={control} sitePage={sitePage} />}
      {tab === 'gallery' && <GalleryTab control={control} />}
      {tab === 'preview' && <PreviewTab key={sitePage.updatedAt} hasUnpublishedChanges={isDirty} />}
    </Screen>
  );
}
