import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '../form/FormScrollView';
import { IconButton } from '../IconButton';
import { LogoMark } from '../LogoMark';
import { Text } from '../Text';
import { Screen } from './Screen';
import { useStatusBarBackdrop } from './useStatusBarBackdrop';
import { WaveHeader } from './WaveHeader';

interface WelcomeScreenProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Replaces the small logo in the header. */
  hero?: ReactNode;
  /** Sits at the bottom of the screen. */
  footnote?: ReactNode;
}

/** The branded frame of the forms that come before Home. */
export function WelcomeScreen({
  title,
  message,
  hero,
  footnote,
  children,
}: WelcomeScreenProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === key);
  const { onScroll, backdrop } = useStatusBarBackdrop();
  return (
    <Screen>
      <FormScrollView onScroll={onScroll}>
        <WaveHeader>
          {hero ?? (
            <View className="h-20 flex-row items-center justify-between px-4">
              <View className="w-11">
                {!isFirstScreen && (
                  <IconButton
                    icon="chevron-back"
                    label="Back"
                    onPress={() => navigation.goBack()}
                  />
                )}
              </View>
              <LogoMark size={72} />
              <View className="w-11" />
            </View>
          )}
        </WaveHeader>
        <View className="grow gap-3 px-6 pb-4 pt-4">
          <View>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
          </View>
          {children}
          <View className="mt-auto flex-row flex-wrap items-center justify-center gap-x-1.5">
            {footnote}
          </View>
        </View>
      </FormScrollView>
      {backdrop}
    </Screen>
  );
}
