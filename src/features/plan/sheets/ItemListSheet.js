import { useState } from 'react';
import PointMarker from '../../../components/PointMarker';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import ListRow from '../../../controls/ListRow';
import RowGroup from '../../../controls/RowGroup';
import SegmentedControl from '../../../controls/SegmentedControl';
import Sheet from '../../../controls/Sheet';
import { hasPosition } from '../../../core/planGeometry';
import { describeFindings, formatPointName } from '../../../core/points';
import { describePosition, formatVertexName } from '../planText';

const LISTS = [
  { value: 'point', label: 'Points' },
  { value: 'corner', label: 'Corners' },
];

/** Selects and adds points and vertices without a touch on the canvas. */
const ItemListSheet = ({ editor, plan, summaries, isReadOnly, onClose }) => {
  const [noun, setNoun] = useState(
    editor.mode === 'outline' ? 'corner' : 'point',
  );
  const isPointList = noun === 'point';
  const createHandler = action => () => {
    onClose();
    action();
  };

  const renderPoint = summary => {
    const { point, level, isChecked } = summary;
    const positionText = hasPosition(point)
      ? describePosition(point, plan)
      : 'Not on the plan';
    return (
      <ListRow
        key={point.id}
        leading={
          <PointMarker
            number={point.order}
            level={level}
            isChecked={isChecked}
          />
        }
        title={formatPointName(point)}
        subtitle={`${describeFindings(summary)}\n${positionText}`}
        onPress={createHandler(() => editor.selectPoint(point))}
      />
    );
  };
  const renderVertex = vertex => (
    <ListRow
      key={vertex.id}
      title={formatVertexName(vertex)}
      subtitle={describePosition(vertex, plan)}
      onPress={
        isReadOnly
          ? undefined
          : createHandler(() => editor.changeMode('outline', vertex.id))
      }
    />
  );
  const rows = isPointList
    ? summaries.map(renderPoint)
    : editor.vertices.map(renderVertex);

  return (
    <Sheet
      title="Points and corners"
      subtitle="Measured from the top left"
      footer={
        !isReadOnly && (
          <Button
            icon="plus"
            label={`Add a ${noun}`}
            onPress={createHandler(
              isPointList ? editor.addPointAtCenter : editor.appendVertex,
            )}
          />
        )
      }
      onClose={onClose}
    >
      <SegmentedControl
        label="List"
        options={LISTS}
        value={noun}
        onChange={setNoun}
      />
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <AppText color="textSecondary">{`The plan has no ${noun}s.`}</AppText>
      )}
    </Sheet>
  );
};

export default ItemListSheet;
