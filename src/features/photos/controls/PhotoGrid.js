import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../themes/tokens';
import PhotoTile from '../items/PhotoTile';

const PhotoGrid = ({ workOrderId, photos, isReadOnly, onOpen }) => (
  <View style={styles.grid}>
    {photos.map((photo, index) => (
      <View key={photo.id} style={styles.cell}>
        <PhotoTile
          workOrderId={workOrderId}
          photo={photo}
          photoNumber={index + 1}
          isReadOnly={isReadOnly}
          onOpen={onOpen}
        />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
});

export default PhotoGrid;
