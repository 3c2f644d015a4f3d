import { Image, StyleSheet } from 'react-native';
import Icon from '../../../controls/Icon';
import { RADII, SIZES } from '../../../themes/tokens';
import useLatePhoto from '../useLatePhoto';

const LatePhotoThumbnail = ({ workOrderId, entry }) => {
  const { uri } = useLatePhoto(workOrderId, entry, 'thumbnail');

  return uri ? (
    <Image aria-hidden source={{ uri }} style={styles.image} />
  ) : (
    <Icon name="image-outline" />
  );
};

const styles = StyleSheet.create({
  image: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.input,
  },
});

export default LatePhotoThumbnail;
