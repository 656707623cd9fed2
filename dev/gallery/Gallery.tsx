import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppFonts } from '@/lib/hooks/use-app-fonts';

import { GalleryScreen } from './GalleryScreen';

/** A root component that is rendered in place of `App`. */
export function Gallery(): ReactElement {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return <SafeAreaProvider>{areFontsReady && <GalleryScreen />}</SafeAreaProvider>;
}
