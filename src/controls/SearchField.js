import { makeStyles } from '@rneui/themed';
import { TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../core/limits';
import useColors from '../hooks/styles/useColors';
import useFieldStyles from '../hooks/styles/useFieldStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../themes/tokens';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({ placeholder, value, onChangeText }) => {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();

  return (
    <View style={styles.box}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        maxLength={MAX_NAME_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="search"
        style={fieldStyles.input}
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.background,
  },
}));

export default SearchField;
