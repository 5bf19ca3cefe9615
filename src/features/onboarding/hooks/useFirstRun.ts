import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { usePendingLink } from '../../../contexts/LinkContext';

const STORAGE_KEY = 'device:hasSeenOnboarding';

interface FirstRun {
  /** Undefined until storage has been read. */
  isFirstRun: boolean | undefined;
  completeFirstRun: () => void;
}

/** Resolves with true once per installation. */
async function claimFirstRun(): Promise<boolean> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  await AsyncStorage.setItem(STORAGE_KEY, 'true');
  return storedValue === null;
}

export function useFirstRun(): FirstRun {
  const { pendingLink, signInToken } = usePendingLink();
  const [isClaimed, setIsClaimed] = useState<boolean>();
  const [isCompleted, setIsCompleted] = useState(false);

  useEffect(() => {
    claimFirstRun().then(setIsClaimed, () => setIsClaimed(false));
  }, []);

  // Someone who opened a link goes straight to it.
  if ((pendingLink ?? signInToken) && !isCompleted) setIsCompleted(true);

  return {
    isFirstRun: isCompleted ? false : isClaimed,
    completeFirstRun: () => setIsCompleted(true),
  };
}
