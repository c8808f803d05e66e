import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks once, and looks again each time the driver comes back from the settings. Null until answered. */
export function useCameraAccess(): [granted: boolean | null, askAgain: () => Promise<void>] {
  const [granted, setGranted] = useState<boolean | null>(null);
  useEffect(() => {
    void ask().then(setGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        void Camera.getCameraPermissionsAsync().then((answer) => answer.granted && setGranted(true));
    });
    return () => subscription.remove();
  }, []);
  return [granted, () => ask().then(setGranted)];
}

const ask = async (): Promise<boolean> => (await Camera.requestCameraPermissionsAsync()).granted;
