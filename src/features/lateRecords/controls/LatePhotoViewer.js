import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ZoomableImage from '../../../components/ZoomableImage';
import Banner from '../../../controls/Banner';
import MediaOverlay from '../../../controls/MediaOverlay';
import useColors from '../../../hooks/styles/useColors';
import useLatePhoto from '../useLatePhoto';

const LatePhotoViewer = ({ workOrderId, entry, onClose }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { uri, hasFailed, retryDownload } = useLatePhoto(
    workOrderId,
    entry,
    'content',
  );

  return (
    <MediaOverlay title={entry.detail || 'Late photo'} onClose={onClose}>
      {hasFailed && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          message="The full photo could not be loaded."
          actionLabel="Retry"
          onAction={() => retryDownload()}
        />
      )}
      <View style={[styles.frame, { marginBottom: insets.bottom }]}>
        {uri && <ZoomableImage uri={uri} />}
        {!uri && !hasFailed && (
          <ActivityIndicator aria-label="Loading" color={colors.onMedia} />
        )}
      </View>
    </MediaOverlay>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
});

export default LatePhotoViewer;
