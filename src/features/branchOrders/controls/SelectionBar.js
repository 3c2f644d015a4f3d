import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import { SPACING } from '../../../themes/tokens';
import { formatNumber } from '../../../utils/numbers';
import ReassignSheet from './ReassignSheet';

/** The actions on the selected `workOrders`, above the tab bar. */
const SelectionBar = ({
  workOrders,
  selectableCount,
  onSelectAll,
  onReassigned,
}) => {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.bar}>
      <ButtonRow>
        <Button
          variant="outline"
          label={`Select all ${formatNumber(selectableCount)}`}
          disabled={workOrders.length === selectableCount}
          onPress={onSelectAll}
        />
        <Button
          label="Reassign…"
          disabled={workOrders.length === 0}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      {isSheetOpen && (
        <ReassignSheet
          workOrders={workOrders}
          onReassigned={onReassigned}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default SelectionBar;
