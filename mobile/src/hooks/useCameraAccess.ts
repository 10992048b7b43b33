import { useQuery } from '@tanstack/react-query';
import { Camera, PermissionStatus } from 'expo-camera';
import { useRef } from 'react';
import { prepareBarcodeReader } from '@/lib/barcodeReader';

/**
 * Whether the camera may be used. The system's prompt is shown only while the player has never
 * answered it. Coming back from the settings checks again.
 */
export function useCameraAccess() {
  const hasAsked = useRef(false);
  const permission = useQuery({
    queryKey: ['cameraPermission'],
    async queryFn() {
      const now = await Camera.getCameraPermissionsAsync();
      if (now.status !== PermissionStatus.UNDETERMINED || hasAsked.current) return now.granted;
      hasAsked.current = true;
      return (await Camera.requestCameraPermissionsAsync()).granted;
    },
    gcTime: 0,
    refetchOnReconnect: false,
  });
  const reader = useQuery({
    queryKey: ['barcodeReader'],
    queryFn: () => prepareBarcodeReader().then(() => true),
    staleTime: Infinity,
  });

  function stateNow() {
    if (permission.isError) return 'noCamera';
    if (permission.data === false) return 'denied';
    if (reader.isError) return 'noReader';
    return permission.data && reader.data ? 'ready' : 'waiting';
  }

  return {
    state: stateNow(),
    retry: () => void Promise.all([permission.refetch(), reader.refetch()]),
  } as const;
}
