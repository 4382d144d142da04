import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import { useBusinessOptions } from '@/services/businessService';
import { CreateBusinessForm } from './components/CreateBusinessForm';

export function CreateBusinessScreen({ footnote }: { footnote?: ReactNode }): ReactElement {
  const optionsQuery = useBusinessOptions();
  return (
    <WelcomeScreen
      title="Create your business"
      message="This is what guests see when they book with you."
      footnote={footnote}
    >
      <QueryView query={optionsQuery} subject="this form" skeletonHeights={[76, 76, 76, 76, 76]}>
        {(options) => <CreateBusinessForm options={options} />}
      </QueryView>
    </WelcomeScreen>
  );
}
