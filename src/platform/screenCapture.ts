import { screenCaptureModule } from '../../modules/app-storage';
import { mapNativeErrors } from './nativeErrors';

/** Sets or clears FLAG_SECURE on the current activity. Each new activity starts with it set. */
export function setScreenCaptureBlocked(isBlocked: boolean): Promise<void> {
  return mapNativeErrors(
    () => screenCaptureModule.setScreenCaptureBlocked(isBlocked),
    'unexpected',
  );
}
