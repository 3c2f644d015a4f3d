import { useState } from 'react';
import ActionBar from '../../../controls/ActionBar';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import { formatNumber } from '../../../utils/numbers';
import ReassignSheet from './ReassignSheet';

/** The actions on the selected `workOrders`, above the tab bar. */
const SelectionBar = ({
  workOrders,
  selectableCount,
  onSelectAll,
  onReassigned,
}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ActionBar>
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
    </ActionBar>
  );
};

export default SelectionBar;
