import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import Button from '../../../controls/Button';
import { formatPointName } from '../../../core/points';
import useAction from '../../../hooks/useAction';
import { formatCount } from '../../../utils/text';
import { describePosition, formatVertexName } from '../planText';
import MovePanel from './MovePanel';
import OutlinePanel from './OutlinePanel';
import OverviewPanel from './OverviewPanel';
import Panel from './Panel';
import PanelHeader from './PanelHeader';
import SelectedPointPanel from './SelectedPointPanel';
import usePanelStyles from './usePanelStyles';

const HintPanel = ({ title, hint, actionLabel, onAction }) => {
  const styles = usePanelStyles();

  return (
    <Panel>
      <PanelHeader title={title} subtitle={hint}>
        {actionLabel && (
          <Button
            variant="text"
            label={actionLabel}
            style={styles.headerButton}
            onPress={onAction}
          />
        )}
      </PanelHeader>
    </Panel>
  );
};

/** Chooses the panel for the mode and the selection. During an edit it replaces the action bar. */
const EditorPanel = ({
  workOrderId,
  editor,
  plan,
  summaries,
  isReadOnly,
  isLegendVisible,
}) => {
  const navigation = useNavigation();
  const { mode, selectedId, selectedItem, pointToPlace, unplacedPoints } =
    editor;
  const summary = summaries.find(({ point }) => point.id === selectedId);
  const isActionBarHidden = mode !== 'select' || Boolean(selectedItem);
  const [handleDeleteVertex] = useAction(() => {
    editor.clearSelection();
    return editor.actions.deleteVertex(selectedItem.vertexIndex);
  });

  useLayoutEffect(() => {
    navigation.setOptions({ isActionBarHidden });
    return () => navigation.setOptions({ isActionBarHidden: false });
  }, [navigation, isActionBarHidden]);

  if (mode === 'outline' && selectedItem) {
    return (
      <MovePanel
        title={formatVertexName(selectedItem)}
        subtitle={describePosition(selectedItem, plan)}
        deleteLabel="Delete corner"
        onStep={editor.stepSelectedItem}
        onDelete={handleDeleteVertex}
        onDone={editor.clearSelection}
      />
    );
  }
  if (mode === 'outline') {
    return (
      <OutlinePanel workOrderId={workOrderId} editor={editor} plan={plan} />
    );
  }
  if (pointToPlace) {
    return (
      <HintPanel
        title={formatPointName(pointToPlace)}
        hint="Tap where it is."
        actionLabel="Put in middle"
        onAction={editor.placePointAtCenter}
      />
    );
  }
  if (summary) {
    return (
      <SelectedPointPanel
        key={selectedId}
        workOrderId={workOrderId}
        editor={editor}
        plan={plan}
        summary={summary}
        isReadOnly={isReadOnly}
      />
    );
  }
  if (unplacedPoints.length > 0 && !isReadOnly) {
    return (
      <HintPanel
        title={`${formatCount(unplacedPoints.length, 'point')} to place`}
        hint="Not on the plan yet."
        actionLabel="Place"
        onAction={() => editor.selectPoint(unplacedPoints[0])}
      />
    );
  }
  if (mode === 'point') {
    return (
      <HintPanel
        title={
          summaries.length === 0
            ? 'Place the first point'
            : formatCount(summaries.length, 'point')
        }
        hint="Tap each spot that you check."
      />
    );
  }
  return (
    <OverviewPanel
      isLegendVisible={isLegendVisible}
      plan={plan}
      hasPoints={summaries.length > 0}
      isReadOnly={isReadOnly}
    />
  );
};

export default EditorPanel;
