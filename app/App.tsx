import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './src/auth/SessionProvider';
import { DialogProvider } from './src/components/DialogProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesProvider, type AppServices } from './src/services';

export function App({ services }: { services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <ServicesProvider services={services}>
        <SessionProvider>
          <DialogProvider>
            <RootNavigator />
          </DialogProvider>
        </SessionProvider>
      </ServicesProvider>
      <StatusBar style="dark" />
    </SafeAreaProvider>
  );
}
