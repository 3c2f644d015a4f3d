import { useState } from 'react';
import Button from '../controls/Button';
import MediaOverlay from '../controls/MediaOverlay';
import Screen from '../controls/Screen';
import useCameraPermission from '../hooks/useCameraPermission';
import CameraProblem from './CameraProblem';
import PhotoViewfinder from './PhotoViewfinder';

/** The full-screen camera. It saves the photo, then calls `onAdded(photoId)`. */
const PhotoCapture = ({ workOrderId, onAdded, onOpenGallery, onClose }) => {
  const { status, openSettings } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const isDenied = status === 'denied';

  return (
    <MediaOverlay title="Take a photo" onClose={onClose}>
      {(isDenied || hasFailed) && (
        <Screen>
          <CameraProblem
            isDenied={isDenied}
            deniedHint="Allow Pestmark to use the camera in your phone’s settings, or choose a photo that you already have."
          >
            <Button
              icon="image-multiple-outline"
              label="Choose from gallery"
              onPress={onOpenGallery}
            />
            {isDenied ? (
              <Button
                variant="outline"
                icon="cog-outline"
                label="Open settings"
                onPress={openSettings}
              />
            ) : (
              <Button
                variant="outline"
                icon="refresh"
                label="Retry"
                onPress={() => setHasFailed(false)}
              />
            )}
          </CameraProblem>
        </Screen>
      )}
      {status === 'granted' && !hasFailed && (
        <PhotoViewfinder
          workOrderId={workOrderId}
          onAdded={onAdded}
          onOpenGallery={onOpenGallery}
          onError={() => setHasFailed(true)}
        />
      )}
    </MediaOverlay>
  );
};

export default PhotoCapture;
