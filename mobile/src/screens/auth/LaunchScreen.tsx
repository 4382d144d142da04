import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { LinkButton } from '@/components/LinkButton';
import { LogoMark } from '@/components/LogoMark';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { signOut } from '@/services/authService';
import { describeError } from '@/services/describeError';

interface LaunchScreenProps {
  error: Error | null;
  onRetry: () => unknown;
}

/** Continues the splash screen while the signed-in user's account loads. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  const colors = useColors();
  return (
    <View role="main" className="flex-1 items-center bg-primary px-8">
      <StatusBar style="light" />
      <View className="flex-1" />
      <View accessible role="heading" aria-level={1} aria-label="Skiffbook">
        <LogoMark size={140} />
      </View>
      <View className="flex-1 gap-3 self-stretch">
        {error ? (
          <>
            <View className="gap-1 pb-1">
              <Text
                role="heading"
                aria-level={2}
                variant="section"
                color="onPrimary"
                className="text-center"
              >
                Couldn’t load your account
              </Text>
              <Text color="onPrimary" className="text-center">
                {describeError(error)}
              </Text>
            </View>
            <Button label="Retry" variant="outline" onPress={onRetry} />
            <LinkButton label="Sign out" color="onPrimary" onPress={signOut} />
          </>
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.onPrimary} />
        )}
      </View>
    </View>
  );
}
