import type { ReactElement } from 'react';
import { LinkButton } from '@/components/LinkButton';
import { QueryView } from '@/components/query/QueryView';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import { signOut } from '@/services/authService';
import { useBusinessOptions } from '@/services/businessService';
import { CreateBusinessForm } from './components/CreateBusinessForm';

export function CreateBusinessScreen(): ReactElement {
  const optionsQuery = useBusinessOptions();
  return (
    <WelcomeScreen
      title="Create your business"
      message="This is what guests see when they book with you."
      footnote={<LinkButton label="Sign out" onPress={signOut} />}
    >
      <QueryView query={optionsQuery} subject="this form" skeletonHeights={[76, 76, 76, 76, 76]}>
        {(options) => <CreateBusinessForm options={options} />}
      </QueryView>
    </WelcomeScreen>
  );
}
