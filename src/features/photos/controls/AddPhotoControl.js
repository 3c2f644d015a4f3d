import { useState } from 'react';
import PhotoCapture from '../../../components/PhotoCapture';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import { getErrorMessage } from '../../../core/errorMessages';
import { countRemainingPhotos } from '../../../core/photos';
import usePickPhotos from '../../../hooks/usePickPhotos';
import { findById } from '../../../utils/arrays';
import { showSuccessToast } from '../../../utils/toasts';
import CaptionSheet from './CaptionSheet';

/** The buttons that add photos. A single new photo is saved, and then offered a caption. */
const AddPhotoControl = ({ workOrderId, photos }) => {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [addition, setAddition] = useState(null);
  const addedPhoto = findById(photos, addition?.photoId);
  const isFull = countRemainingPhotos(photos) === 0;

  const openCamera = () => setIsCameraOpen(true);
  const handleTaken = photoId => {
    setIsCameraOpen(false);
    setAddition({ photoId, isFromCamera: true });
  };
  const handlePicked = photoIds => {
    setIsCameraOpen(false);
    if (photoIds.length === 1) {
      setAddition({ photoId: photoIds[0], isFromCamera: false });
    } else {
      showSuccessToast(`${photoIds.length} photos added`);
    }
  };
  const [pickPhotos, isPicking] = usePickPhotos({
    workOrderId,
    canPickSeveral: true,
    onAdded: handlePicked,
  });

  return (
    <>
      {isFull ? (
        <Banner
          isInline
          tone="warning"
          icon="information-outline"
          message={getErrorMessage({ code: 'too_many_photos' })}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="outline"
            icon="image-multiple-outline"
            label="Gallery"
            isBusy={isPicking}
            onPress={pickPhotos}
          />
          <Button
            icon="camera-outline"
            label="Take photo"
            onPress={openCamera}
          />
        </ButtonRow>
      )}
      {isCameraOpen && (
        <PhotoCapture
          workOrderId={workOrderId}
          onAdded={handleTaken}
          onOpenGallery={pickPhotos}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {addedPhoto && (
        <CaptionSheet
          workOrderId={workOrderId}
          photo={addedPhoto}
          onTakeAnother={addition.isFromCamera && !isFull ? openCamera : null}
          onClose={() => setAddition(null)}
        />
      )}
    </>
  );
};

export default AddPhotoControl;
