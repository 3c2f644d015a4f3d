import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../controls/AppText';
import useIsOnline from '../hooks/useIsOnline';
import usePhotoUri from '../hooks/usePhotoUri';
import { selectHasPhotoFile } from '../store/photoSelectors';
import { SPACING } from '../themes/tokens';
import ZoomableImage from './ZoomableImage';

/** Fills a MediaOverlay with a photo. Its thumbnail is shown until the full size is on the phone. */
const ZoomablePhoto = ({ photoId }) => {
  const uri = usePhotoUri(photoId, 'content');
  const hasFullSize = useSelector(state =>
    selectHasPhotoFile(state, photoId, 'content'),
  );
  const isOnline = useIsOnline();

  return (
    <View style={styles.container}>
      {!hasFullSize && (
        <AppText variant="secondary" color="onMedia" style={styles.notice}>
          {isOnline
            ? 'Loading the full photo…'
            : 'The full photo needs a connection.'}
        </AppText>
      )}
      {uri && <ZoomableImage uri={uri} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  notice: { padding: SPACING.sm, textAlign: 'center' },
});

export default ZoomablePhoto;
