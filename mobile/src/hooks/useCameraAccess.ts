import { useQuery } from '@tanstack/react-query';
import { Camera, PermissionStatus } from 'expo-camera';
import { useRef } from 'react';
import { prepareBarcodeReader } from '@/lib/barcodeReader';

/**
 * Whether the camera may be used. The system's prompt appears by itself only while the player has
 * never answered it. Coming back from the settings checks again.
 */
export function useCameraAccess() {
  const prompt = useRef<'ifUnanswered' | 'now' | 'never'>('ifUnanswered');
  const permission = useQuery({
    queryKey: ['cameraPermission'],
    async queryFn() {
      const current = await Camera.getCameraPermissionsAsync();
      const isUnanswered = current.status === PermissionStatus.UNDETERMINED;
      const asks = prompt.current === 'now' || (prompt.current === 'ifUnanswered' && isUnanswered);
      prompt.current = 'never';
      return asks && !current.granted ? Camera.requestCameraPermissionsAsync() : current;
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
    if (permission.data?.granted === false) return 'denied';
    if (reader.isError) return 'noReader';
    return permission.data && reader.data ? 'ready' : 'waiting';
  }

  return {
    state: stateNow(),
    /** Android reports a lapsed "Only this time" as a denial that can be asked about again. */
    canAskAgain: permission.data?.canAskAgain ?? true,
    retry() {
      prompt.current = 'now';
      void permission.refetch();
      void reader.refetch();
    },
  } as const;
}
