import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {ScannerProps} from '../types';
import {useNewCodes} from './useNewCodes';

const LOOK_EVERY_MS = 200;
const FRAME_WIDTH = 640;
const VIEWFINDER = {display: 'block', width: '100%', aspectRatio: 1, objectFit: 'cover'} as const;

/** Reads codes until it is stopped, and rejects if the camera cannot be had or goes away. */
async function scan(video: HTMLVideoElement, onText: (text?: string) => void, stop: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}});
  const switchOff = (): void => stream.getTracks().forEach(track => track.stop());
  try {
    stop.throwIfAborted();
    stop.addEventListener('abort', switchOff);
    video.srcObject = stream;
    const [{default: jsQR}] = await Promise.all([import('jsqr'), video.play()]);
    const canvas = document.createElement('canvas');
    const frame = canvas.getContext('2d', {willReadFrequently: true})!;
    while (!stop.aborted) {
      if (!stream.active) throw new Error('The camera has gone');
      canvas.width = FRAME_WIDTH;
      canvas.height = (FRAME_WIDTH * video.videoHeight) / video.videoWidth || FRAME_WIDTH;
      frame.drawImage(video, 0, 0, canvas.width, canvas.height);
      onText(jsQR(frame.getImageData(0, 0, canvas.width, canvas.height).data, canvas.width, canvas.height)?.data);
      await new Promise(resolve => setTimeout(resolve, LOOK_EVERY_MS));
    }
  } finally {
    switchOff();
  }
}

/** A square viewfinder as wide as its parent. The camera runs while it is mounted. */
export function Scanner({onCode, onUnavailable}: ScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(useNewCodes(onCode));
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    const mounted = new AbortController();
    scan(video.current!, text => report(text), mounted.signal).catch(() => mounted.signal.aborted || giveUp());
    return () => mounted.abort();
  }, []);

  return <video ref={video} style={VIEWFINDER} muted playsInline aria-hidden />;
}
