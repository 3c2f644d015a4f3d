import { makeStyles } from '@rneui/themed';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import ZoomablePhoto from '../../../components/ZoomablePhoto';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import IconButton from '../../../controls/IconButton';
import MediaButton from '../../../controls/MediaButton';
import MediaOverlay from '../../../controls/MediaOverlay';
import StatusChip from '../../../controls/StatusChip';
import { canDeleteRecord } from '../../../core/workOrders';
import useNow from '../../../hooks/useNow';
import useUser from '../../../hooks/useUser';
import { selectUploadState } from '../../../store/photoSelectors';
import { SPACING } from '../../../themes/tokens';
import { formatDateTime } from '../../../utils/dates';
import { UPLOAD_STATES } from '../uploadStates';
import useDeletePhoto from '../useDeletePhoto';
import FailedUploadBanner from './FailedUploadBanner';

const PhotoViewer = ({
  workOrderId,
  photos,
  photo,
  isReadOnly,
  onSelect,
  onEditCaption,
  onClose,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const nowMs = useNow();
  const deletePhoto = useDeletePhoto(workOrderId, photo);
  const uploadState = useSelector(state =>
    selectUploadState(state, workOrderId, photo.id),
  );
  const index = photos.indexOf(photo);
  const canDelete = !isReadOnly && canDeleteRecord(photo, user);

  const getStepProps = neighbor => ({
    disabled: !neighbor,
    onPress: () => onSelect(neighbor.id),
  });

  return (
    <MediaOverlay
      title={`Photo ${index + 1} of ${photos.length}`}
      trailing={
        canDelete && (
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            color="onMedia"
            onPress={deletePhoto}
          />
        )
      }
      onClose={onClose}
    >
      <View style={styles.photo}>
        <ZoomablePhoto key={photo.id} photoId={photo.id} />
        <View style={styles.steps}>
          <MediaButton
            icon="chevron-left"
            label="Previous photo"
            {...getStepProps(photos[index - 1])}
          />
          <MediaButton
            icon="chevron-right"
            label="Next photo"
            {...getStepProps(photos[index + 1])}
          />
        </View>
      </View>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[
          styles.details,
          { paddingBottom: SPACING.lg + insets.bottom },
        ]}
      >
        <FailedUploadBanner workOrderId={workOrderId} photoId={photo.id} />
        {photo.caption !== '' && (
          <AppText selectable variant="bodyMedium">
            {photo.caption}
          </AppText>
        )}
        <View style={styles.state}>
          <AppText variant="secondary" color="textSecondary">
            {formatDateTime(photo.takenAt, nowMs)}
          </AppText>
          <StatusChip {...UPLOAD_STATES[uploadState]} />
        </View>
        {!isReadOnly && (
          <Button
            variant="outline"
            icon="pencil-outline"
            label={photo.caption ? 'Edit caption' : 'Add caption'}
            onPress={() => onEditCaption(photo.id)}
          />
        )}
      </ScrollView>
    </MediaOverlay>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  photo: { flex: 1 },
  steps: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  panel: { flexGrow: 0, maxHeight: '45%', backgroundColor: colors.surface },
  details: { gap: SPACING.sm, padding: SPACING.lg },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
}));

export default PhotoViewer;
