import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import PhotoImage from '../../../components/PhotoImage';
import ZoomablePhoto from '../../../components/ZoomablePhoto';
import MediaOverlay from '../../../controls/MediaOverlay';
import Touchable from '../../../controls/Touchable';
import { RADII, SIZES } from '../../../themes/tokens';

/** The picture of an unsent photo. A rejected one has left its work order, and is only here. */
const UploadThumbnail = ({ photoId }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsOpen(true)}>
        <PhotoImage photoId={photoId} style={styles.image} />
      </Touchable>
      {isOpen && (
        <MediaOverlay title="Unsent photo" onClose={() => setIsOpen(false)}>
          <SafeAreaView edges={['bottom']} style={styles.viewer}>
            <ZoomablePhoto photoId={photoId} />
          </SafeAreaView>
        </MediaOverlay>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  image: {
    width: SIZES.badgeLarge,
    height: SIZES.badgeLarge,
    borderRadius: RADII.input,
  },
  viewer: { flex: 1 },
});

export default UploadThumbnail;
