import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import { useBusinessOptions } from '@/services/businessService';
import { CreateBusinessForm } from './components/CreateBusinessForm';

/** `children` precede the form. */
export function CreateBusinessScreen({
  footnote,
  children,
}: PropsWithChildren<{ footnote?: ReactNode }>): ReactElement {
  const optionsQuery = useBusinessOptions();
  return (
    <WelcomeScreen
      title="Create your business"

      footnote={footnote}
    >
      {children}
      <QueryView query={optionsQuery} subject="this form" skeletonHeights={[76, 76, 76, 76, 76]}>
        {(options) => <CreateBusinessForm options={options} />}
      </QueryView>
    </WelcomeScreen>
  );
}
