import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { LaunchErrorView } from '@/components/storage/LaunchErrorView';
import { useAppFonts } from '@/lib/hooks/use-app-fonts';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-store';
import { launchApp } from '@/lib/store/storage/launch-thunks';
import { selectLaunchStatus } from '@/lib/store/storage/storage-slice';

type Props = { children: ReactNode };

/** Keeps the splash screen up until the fonts and the stored records have loaded. */
export function LaunchGuard({ children }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector(selectLaunchStatus);
  const areFontsSettled = useAppFonts();
  const isSettled = areFontsSettled && launchStatus !== 'loading';

  useEffect(() => {
    void dispatch(launchApp());
  }, [dispatch]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  return launchStatus === 'failed' ? <LaunchErrorView /> : children;
}
