import { useState } from 'react';
import Icon from '../../../controls/Icon';
import ListRow from '../../../controls/ListRow';
import RowGroup from '../../../controls/RowGroup';
import Sheet from '../../../controls/Sheet';
import { formatCount, joinDetails } from '../../../utils/text';
import MarkerLegend from '../panels/MarkerLegend';
import { formatPlanSize } from '../planText';
import BackgroundSheet from './BackgroundSheet';
import ItemListSheet from './ItemListSheet';
import PlanSizeSheet from './PlanSizeSheet';

/** A menu that gives way to the sheet of the chosen option. */
const PlanOptionsSheet = ({
  workOrderId,
  editor,
  plan,
  summaries,
  isReadOnly,
  onClose,
}) => {
  const [option, setOption] = useState(null);
  const { actions } = editor;

  if (option === 'items') {
    return (
      <ItemListSheet
        editor={editor}
        plan={plan}
        summaries={summaries}
        isReadOnly={isReadOnly}
        onClose={onClose}
      />
    );
  }
  if (option === 'size') {
    return (
      <PlanSizeSheet
        plan={plan}
        points={summaries.map(({ point }) => point)}
        onSave={actions.resizePlan}
        onClose={onClose}
      />
    );
  }
  if (option === 'background') {
    return (
      <BackgroundSheet
        workOrderId={workOrderId}
        photoId={plan.backgroundPhotoId}
        onChange={actions.setBackground}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Plan options" onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<Icon name="format-list-numbered" />}
          title="Points and corners"
          subtitle={joinDetails([
            formatCount(summaries.length, 'point'),
            formatCount(plan.outline.length, 'corner'),
          ])}
          onPress={() => setOption('items')}
        />
        <ListRow
          leading={<Icon name="ruler-square" />}
          title="Plan size"
          subtitle={formatPlanSize(plan)}
          onPress={isReadOnly ? undefined : () => setOption('size')}
        />
        {!isReadOnly && (
          <ListRow
            leading={<Icon name="image-outline" />}
            title="Background photo"
            subtitle={
              plan.backgroundPhotoId
                ? 'Change or remove it'
                : 'Trace a floor plan or a sketch'
            }
            onPress={() => setOption('background')}
          />
        )}
      </RowGroup>
      <MarkerLegend />
    </Sheet>
  );
};

export default PlanOptionsSheet;
