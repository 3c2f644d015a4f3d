import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import PhotoImage from '../../../components/PhotoImage';
import AppText from '../../../controls/AppText';
import Icon from '../../../controls/Icon';
import Touchable from '../../../controls/Touchable';
import { selectUploadState } from '../../../store/photoSelectors';
import {
  MAX_BAR_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from '../../../themes/tokens';
import { formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { UPLOAD_STATES } from '../uploadStates';
import useDeletePhoto from '../useDeletePhoto';

const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

const PhotoTile = ({ workOrderId, photo, photoNumber, isReadOnly, onOpen }) => {
  const styles = useStyles();
  const deletePhoto = useDeletePhoto(workOrderId, photo);
  const uploadState = useSelector(state =>
    selectUploadState(state, workOrderId, photo.id),
  );
  const { label, icon, tone } = UPLOAD_STATES[uploadState];

  return (
    <Touchable
      aria-label={joinDetails([`Photo ${photoNumber}`, photo.caption, label])}
      style={[styles.tile, uploadState === 'failed' && styles.failed]}
      onPress={() => onOpen(photo.id)}
      onLongPress={isReadOnly ? undefined : deletePhoto}
    >
      <PhotoImage photoId={photo.id} style={styles.image} />
      <View style={styles.details}>
        <AppText
          variant="caption"
          color={photo.caption ? 'textPrimary' : 'textSecondary'}
          {...TEXT_PROPS}
        >
          {photo.caption || formatTime(photo.takenAt)}
        </AppText>
        <View style={styles.state}>
          <Icon name={icon} color={tone} size={SIZES.iconSmall} />
          <AppText
            adjustsFontSizeToFit
            variant="tab"
            color={tone}
            style={styles.stateLabel}
            {...TEXT_PROPS}
          >
            {label}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  image: { aspectRatio: 1 },
  details: { alignItems: 'center', padding: SPACING.xs },
  state: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stateLabel: { flexShrink: 1 },
}));

export default memo(PhotoTile);
