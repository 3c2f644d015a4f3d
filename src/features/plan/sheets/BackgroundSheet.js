import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import PhotoImage from '../../../components/PhotoImage';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import Icon from '../../../controls/Icon';
import Sheet from '../../../controls/Sheet';
import Touchable from '../../../controls/Touchable';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { RADII, SPACING } from '../../../themes/tokens';
import { joinDetails } from '../../../utils/text';
import PhotoSourceSheet from './PhotoSourceSheet';

const BackgroundSheet = ({ workOrderId, photoId, onChange, onClose }) => {
  const styles = useStyles();
  const { photos } = useWorkOrder(workOrderId, ['photos']);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const handleSelect = newPhotoId => {
    onClose();
    onChange(newPhotoId);
  };

  if (isAddingPhoto) {
    return (
      <PhotoSourceSheet
        workOrderId={workOrderId}
        onAdded={handleSelect}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Background photo"
      footer={
        <>
          {photoId && (
            <Button
              variant="outline"
              label="Remove background"
              onPress={() => handleSelect(null)}
            />
          )}
          <Button
            icon="camera-outline"
            label="New photo"
            onPress={() => setIsAddingPhoto(true)}
          />
        </>
      }
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Put a floor plan or a sketch behind the grid, then trace it.
      </AppText>
      <View
        role="radiogroup"
        aria-label="Photos of this order"
        style={styles.grid}
      >
        {photos.map(({ id, caption }, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === photoId}
            aria-label={joinDetails([`Photo ${index + 1}`, caption])}
            style={styles.cell}
            onPress={() => handleSelect(id)}
          >
            <PhotoImage photoId={id} variant="thumbnail" style={styles.photo} />
            {id === photoId && (
              <View style={styles.check}>
                <Icon name="check" color="onPrimary" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: SPACING.xs },
  photo: { flex: 1, overflow: 'hidden', borderRadius: RADII.input },
  check: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
}));

export default BackgroundSheet;
