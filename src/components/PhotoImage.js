import { makeStyles } from '@rneui/themed';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../controls/Icon';
import usePhotoUri from '../hooks/usePhotoUri';

/**
 * A photo that fills the box given by `style`, or an icon until its file is on the phone.
 *
 * @param {{ photoId: string, variant?: 'content' | 'thumbnail' }} props
 */
const PhotoImage = ({
  photoId,
  variant = 'thumbnail',
  resizeMode = 'cover',
  style,
}) => {
  const styles = useStyles();
  const uri = usePhotoUri(photoId, variant);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          testID="photo-image"
          source={{ uri }}
          resizeMethod="resize"
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
}));

export default PhotoImage;
