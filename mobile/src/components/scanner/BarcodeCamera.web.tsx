import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readFrame } from '@/lib/frameReader';
import { showFailure } from '@/store/toast';
import type { BarcodeCameraProps } from './BarcodeCamera';

const CAMERA = { video: { facingMode: 'environment', width: 1280, height: 720 } };
/** Leaves the page time for taps and typing. */
const REST_MS = 30;

async function watch(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onStart: (track?: MediaStreamTrack) => void,
  onReady: () => void,
  onRead: BarcodeCameraProps['onRead'],
) {
  const stream = await navigator.mediaDevices.getUserMedia(CAMERA);
  const [track] = stream.getVideoTracks();
  try {
    video.srcObject = stream;
    onStart(track);
    for (let turn = 0; !signal.aborted;) {
      const read = video.readyState >= video.HAVE_CURRENT_DATA && (await readFrame(video, turn++));
      if (turn === 1) onReady();
      if (read) onRead(read.data, read.type);
      await new Promise((resume) => setTimeout(resume, REST_MS));
    }
  } finally {
    track?.stop();
  }
}

/** Most browsers read no barcodes, and expo-camera's stand-in takes no resolution or options. */
export function BarcodeCamera({ isTorchOn, onReady, onRead, onFailure }: BarcodeCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const ready = useEffectEvent(onReady);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const leaving = new AbortController();
    if (video.current) watch(video.current, leaving.signal, setTrack, ready, read).catch(fail);
    return () => leaving.abort();
  }, []);

  useEffect(() => {
    const hasTorch = track && 'torch' in track.getSettings();
    const torch = { torch: isTorchOn } as MediaTrackConstraintSet;
    if (hasTorch) track.applyConstraints({ advanced: [torch] }).catch(showFailure);
  }, [track, isTorchOn]);

  const facesPlayer = track?.getSettings().facingMode !== 'environment';
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      playsInline
      muted
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: facesPlayer ? '-1 1' : undefined,
      }}
    />
  );
}
