import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Column } from '@/components/layout/Column';
import { LockStatusContext } from '@/components/overlays/useLockStatus';
import { GradientScreen } from '@/components/screen/GradientScreen';
import { useServices } from '@/infrastructure/services/useServices';

import { LockEmblem } from './LockEmblem';
import { LockScreen } from './LockScreen';
import { LockStoreContext, useLockStore } from './useLockStore';
import { useScreenCaptureBlocking } from './useScreenCaptureBlocking';
import { createLockStore } from '../data/createLockStore';

function LockableContent({ children }: { children: ReactNode }): ReactElement {
  const phase = useStore(useLockStore(), (state) => state.phase);
  const isHidden = phase !== 'unlocked';
  useScreenCaptureBlocking();

  return (
    <Column flex={1}>
      <Column
        flex={1}
        collapsable={false}
        aria-hidden={isHidden}
        pointerEvents={phase === 'locked' ? 'none' : 'auto'}
      >
        {children}
      </Column>
      {isHidden && (
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          {phase === 'locked' ? (
            <LockScreen />
          ) : (
            <GradientScreen>
              <LockEmblem />
            </GradientScreen>
          )}
        </View>
      )}
    </Column>
  );
}

/** Keeps `children` mounted under the lock, so that drafts and picker results survive it. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createLockStore(services));
  const lockStatus = useStore(
    store,
    useShallow(({ isContentHidden, runWhenUnlocked }) => ({ isContentHidden, runWhenUnlocked })),
  );
  useEffect(() => store.getState().subscribeToLifecycle(), [store]);

  return (
    <LockStoreContext value={store}>
      <LockStatusContext value={lockStatus}>
        <LockableContent>{children}</LockableContent>
      </LockStatusContext>
    </LockStoreContext>
  );
}
