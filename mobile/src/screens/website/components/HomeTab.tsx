import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { FailedUploadsBanner } from '@/components/photo/FailedUploadsBanner';
import type { SitePage } from '@/services/websiteService';
import type { WebsiteForm } from '../useWebsiteForm';
import { HeroField } from './HeroField';

interface HomeTabProps extends Pick<WebsiteForm, 'control'> {
  sitePage: SitePage;
}

export function HomeTab({ control, sitePage }: HomeTabProps): ReactElement {
  return (
    <FormScrollView>
      <View className="gap-3 px-4 pb-6">
        <FailedUploadsBanner />
        <HeroField control={control} defaultHeadline={sitePage.defaultHeadline} />
        <TextField
          control={control}
          name="headline"
          label="Headline"
          placeholder={sitePage.defaultHeadline}
        />
        <TextField
          control={control}
          name="about"
          label="About"
          placeholder={sitePage.defaultAbout}
          hint="Who you are, where you fish and who your trips suit"
          multiline
        />
      </View>
    </FormScrollView>
  );
}
