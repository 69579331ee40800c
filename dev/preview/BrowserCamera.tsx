import { useEffect, useImperativeHandle, useRef, type CSSProperties } from 'react';

import { INTERMEDIATE_JPEG_QUALITY, MAX_PHOTO_SIDE_PX } from '../../src/config/photos';
import type { Camera, CameraViewProps } from '../../src/types/services/camera';
import { encodeJpeg } from './canvas';

export interface BrowserCameraOptions {
  fault?: 'permissionDenied' | 'noCamera' | 'neverStarts' | 'startFails' | 'captureFails';
}

type CameraFault = BrowserCameraOptions['fault'];

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user', width: 1280 } });
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function createFaultError(fault: CameraFault): Error {
  return new Error(`Fault requested by previewOptions.camera: fault=${fault}`);
}

function createWebcamView(fault: CameraFault): Camera['CameraView'] {
  return function WebcamView({ ref, isActive, onStreamingChange, onError }: CameraViewProps) {
    const videoRef = useRef<HTMLVideoElement>(null);

    useImperativeHandle(ref, () => ({
      async capturePhoto(): Promise<string> {
        const video = videoRef.current;
        if (!video || fault === 'captureFails') {
          throw createFaultError(fault);
        }
        const region = { x: 0, y: 0, width: video.videoWidth, height: video.videoHeight };
        return encodeJpeg(video, region, MAX_PHOTO_SIDE_PX, INTERMEDIATE_JPEG_QUALITY).uri;
      },
    }));

    useEffect(() => {
      const video = videoRef.current;
      if (!video || !isActive || fault === 'neverStarts') {
        return undefined;
      }
      const opening =
        fault === 'startFails' ? Promise.reject(createFaultError(fault)) : openWebcam();
      opening.then(stream => {
        video.srcObject = stream;
      }, onError);
      return () => {
        onStreamingChange(false);
        opening.then(stopStream, () => undefined);
      };
    }, [isActive, onError, onStreamingChange]);

    return (
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => onStreamingChange(true)}
        style={VIDEO_STYLE}
      />
    );
  };
}

/** Uses the webcam as the front camera. */
export class BrowserCamera implements Camera {
  readonly CameraView: Camera['CameraView'];
  private readonly fault: CameraFault;
  private isPermitted = false;

  constructor({ fault }: BrowserCameraOptions = {}) {
    this.fault = fault;
    this.CameraView = createWebcamView(fault);
  }

  async hasFrontCamera(): Promise<boolean> {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return this.fault !== 'noCamera' && devices.some(device => device.kind === 'videoinput');
  }

  hasPermission(): boolean {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    const stream = this.fault === 'permissionDenied' ? null : await openWebcam().catch(() => null);
    if (stream) {
      stopStream(stream);
    }
    this.isPermitted = stream !== null;
    return this.isPermitted;
  }
}
