import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import ChipRow from '../../src/controls/ChipRow';
import FilterChip from '../../src/controls/FilterChip';
import IconButton from '../../src/controls/IconButton';
import TextField from '../../src/controls/TextField';
import { SPACING } from '../../src/themes/tokens';
import { FAKE_DEVICE_MODELS, formatQrCode } from './fakeDeviceModels';

// A camera reports a code in every frame that shows it.
const FRAME_COUNT = 30;

/** The stand-in for the QR scanner: the codes of the fake devices, and a field for any other. */
const FakeQrScanner = ({ onScan }) => {
  const styles = useStyles();
  const [text, setText] = useState('');

  const showCode = code => {
    for (let index = 0; index < FRAME_COUNT; index++) {
      onScan(code);
    }
  };

  return (
    <View style={styles.panel}>
      <ChipRow>
        {FAKE_DEVICE_MODELS.map(model => (
          <FilterChip
            key={model.serial}
            label={model.serial}
            onPress={() => showCode(formatQrCode(model))}
          />
        ))}
      </ChipRow>
      <TextField
        label="Simulated QR text"
        value={text}
        trailing={
          <IconButton
            icon="qrcode-scan"
            label="Scan text"
            onPress={() => showCode(text)}
          />
        }
        onChangeText={setText}
        onSubmitEditing={() => showCode(text)}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.background,
  },
}));

export default FakeQrScanner;
