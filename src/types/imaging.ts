import type { ComponentType } from 'react';

export type ImageFormat = 'jpeg' | 'png';

export interface ImageSize {
  width: number;
  height: number;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

/** Applied to the upright image in the order rotate, crop, downscale. The output has no EXIF. */
export interface ImageTransform {
  /** A path in internal storage whose directory exists. */
  outputPath: string;
  format: ImageFormat;
  /** 1 to 100. PNG ignores it. */
  quality: number;
  /** Clockwise, in multiples of 90. */
  rotationDegrees?: number;
  /** In pixels of the rotated image. */
  crop?: CropRectangle;
  /** Limits the longer edge. A smaller image keeps its size. */
  maxEdgePixels?: number;
}

export interface ImageProcessor {
  /** Decodes and encodes natively. Rejects with `imageUnreadable` when decoding fails. */
  transformImage(sourcePath: string, transform: ImageTransform): Promise<ImageSize>;
}

export interface PageRequest {
  /** Zero-based. */
  pageIndex: number;
  /** A path in internal storage whose directory exists. */
  outputPath: string;
  longEdgePixels: number;
  /** 1 to 100. */
  quality: number;
}

/** Parses natively. Each method rejects with `pdfPasswordRequired` or `pdfUnreadable` if that fails. */
export interface PdfRenderer {
  getPageCount(path: string): Promise<number>;
  /** Writes one page as a JPEG with a white background. */
  renderPage(path: string, request: PageRequest): Promise<ImageSize>;
}

/** An upright bitmap in native memory: about 48 MB at 12 megapixels, until it is released. */
export interface CameraFrame extends ImageSize {
  saveImage(transform: ImageTransform): Promise<ImageSize>;
  releaseBitmap(): void;
}

export interface CameraSession {
  /** May never settle when the preview unmounts first. */
  captureFrame(): Promise<CameraFrame>;
}

export interface CameraPreviewProps {
  isTorchEnabled: boolean;
  onReady: (session: CameraSession) => void;
  onError: (error: Error) => void;
}

/** `blocked` means that Android no longer shows the request, so only system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent with the center crop of the 4:3 sensor image. */
  Preview: ComponentType<CameraPreviewProps>;
}
