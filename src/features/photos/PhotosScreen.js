import { useState } from 'react';
import EmptyState from '../../controls/EmptyState';
import IconText from '../../controls/IconText';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SectionTitle from '../../controls/SectionTitle';
import { MAX_PHOTO_COUNT } from '../../core/limits';
import { listVisitPhotos } from '../../core/photos';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import useWorkOrder from '../../hooks/useWorkOrder';
import { findById } from '../../utils/arrays';
import { sortByTime } from '../../utils/dates';
import AddPhotoControl from './controls/AddPhotoControl';
import CaptionSheet from './controls/CaptionSheet';
import FailedUploadBanner from './controls/FailedUploadBanner';
import PhotoGrid from './controls/PhotoGrid';
import PhotoViewer from './controls/PhotoViewer';

const PhotosScreen = ({ route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId, ['photos']);
  const isReadOnly = useIsReadOnly(workOrderId);
  const [viewedPhotoId, setViewedPhotoId] = useState(null);
  const [editedPhotoId, setEditedPhotoId] = useState(null);

  // Newest first, so that a new photo appears beside the button that added it.
  const photos = sortByTime(
    listVisitPhotos(workOrder.photos),
    'takenAt',
    'descending',
  );
  const viewedPhoto = findById(photos, viewedPhotoId);
  const editedPhoto = findById(photos, editedPhotoId);

  return (
    <ScreenScrollView>
      {!isReadOnly && (
        <AddPhotoControl workOrderId={workOrderId} photos={photos} />
      )}
      <FailedUploadBanner workOrderId={workOrderId} />
      {photos.length === 0 ? (
        <EmptyState
          icon="camera-outline"
          title={isReadOnly ? 'No photos' : 'No photos yet'}
          hint={
            !isReadOnly &&
            'Show the site and what you found. You need at least one photo to complete the order.'
          }
        />
      ) : (
        <>
          <SectionTitle>{`${photos.length} of ${MAX_PHOTO_COUNT} photos`}</SectionTitle>
          <PhotoGrid
            workOrderId={workOrderId}
            photos={photos}
            onOpen={setViewedPhotoId}
            isReadOnly={isReadOnly}
          />
          {!isReadOnly && (
            <IconText icon="gesture-tap-hold">
              Tap a photo to view or caption it. Hold to delete.
            </IconText>
          )}
        </>
      )}
      {viewedPhoto && (
        <PhotoViewer
          workOrderId={workOrderId}
          photos={photos}
          photo={viewedPhoto}
          isReadOnly={isReadOnly}
          onSelect={setViewedPhotoId}
          onEditCaption={setEditedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
      {editedPhoto && (
        <CaptionSheet
          workOrderId={workOrderId}
          photo={editedPhoto}
          onClose={() => setEditedPhotoId(null)}
        />
      )}
    </ScreenScrollView>
  );
};

export default PhotosScreen;
