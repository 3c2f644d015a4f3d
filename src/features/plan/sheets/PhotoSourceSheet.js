import { useState } from 'react';
import PhotoCapture from '../../../components/PhotoCapture';
import Banner from '../../../controls/Banner';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowGroup from '../../../controls/RowGroup';
import Sheet from '../../../controls/Sheet';
import { getErrorMessage } from '../../../core/errorMessages';
import { countRemainingPhotos } from '../../../core/photos';
import usePickPhotos from '../../../hooks/usePickPhotos';
import useWorkOrder from '../../../hooks/useWorkOrder';

/** Adds one photo from the camera or the gallery, then calls `onClose` and `onAdded(photoId)`. */
const PhotoSourceSheet = ({ workOrderId, onAdded, onClose }) => {
  const { photos } = useWorkOrder(workOrderId, ['photos']);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const handleAdded = photoId => {
    onClose();
    onAdded(photoId);
  };
  const [pickPhoto] = usePickPhotos({
    workOrderId,
    canPickSeveral: false,
    onAdded: ([photoId]) => handleAdded(photoId),
  });

  if (isCameraOpen) {
    return (
      <PhotoCapture
        workOrderId={workOrderId}
        onAdded={handleAdded}
        onOpenGallery={pickPhoto}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Add a photo" onClose={onClose}>
      {countRemainingPhotos(photos) === 0 ? (
        <Banner
          isInline
          tone="warning"
          icon="information-outline"
          message={getErrorMessage({ code: 'too_many_photos' })}
        />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="camera-outline" />}
            title="Take photo"
            onPress={() => setIsCameraOpen(true)}
          />
          <ListRow
            leading={<IconBadge icon="image-multiple-outline" />}
            title="Choose from gallery"
            onPress={pickPhoto}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};

export default PhotoSourceSheet;
