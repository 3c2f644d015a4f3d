import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import PestEntrySheet from '../../../components/PestEntrySheet';
import PointNameSheet from '../../../components/PointNameSheet';
import { formatPointName } from '../../../core/points';
import useAction from '../../../hooks/useAction';
import { describePosition } from '../planText';
import PointOptionsSheet from '../sheets/PointOptionsSheet';
import MovePanel from './MovePanel';
import PointPanel from './PointPanel';

/** The selected point's panel, and the sheets that it opens. */
const SelectedPointPanel = ({
  workOrderId,
  editor,
  plan,
  summary,
  isReadOnly,
}) => {
  const navigation = useNavigation();
  // 'options', 'move', 'rename', 'pest' or null.
  const [task, setTask] = useState(null);
  const { point } = summary;
  const pointProps = { workOrderId, pointId: point.id };
  const endTask = () => setTask(null);
  const [handleDelete] = useAction(() => {
    endTask();
    return editor.actions.deletePoint(point.id);
  });

  if (task === 'move' && !isReadOnly) {
    return (
      <MovePanel
        title={`Point ${point.order}`}
        subtitle={describePosition(point, plan)}
        deleteLabel="Delete point"
        onStep={editor.stepSelectedItem}
        onDelete={handleDelete}
        onDone={endTask}
      />
    );
  }
  return (
    <>
      <PointPanel
        summary={summary}
        isReadOnly={isReadOnly}
        onOpen={() => navigation.navigate('PointDetail', pointProps)}
        onEdit={() => setTask('options')}
        onAddPest={() => setTask('pest')}
        onTakeReading={() => navigation.navigate('DeviceReading', pointProps)}
      />
      {task === 'options' && (
        <PointOptionsSheet
          title={formatPointName(point)}
          onMove={() => setTask('move')}
          onRename={() => setTask('rename')}
          onDelete={handleDelete}
          onClose={endTask}
        />
      )}
      {task === 'rename' && (
        <PointNameSheet {...pointProps} onClose={endTask} />
      )}
      {task === 'pest' && <PestEntrySheet {...pointProps} onClose={endTask} />}
    </>
  );
};

export default SelectedPointPanel;
