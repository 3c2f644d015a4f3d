import { View } from 'react-native';
import Button from '../../../controls/Button';
import {
  buildCircleOutline,
  RECTANGLE_OUTLINE,
} from '../../../core/planGeometry';
import OutlineHeader from './OutlineHeader';
import Panel from './Panel';
import usePanelStyles from './usePanelStyles';

const OutlinePanel = ({ workOrderId, editor, plan }) => {
  const styles = usePanelStyles();
  const { actions, isSnapEnabled } = editor;

  return (
    <Panel>
      <OutlineHeader workOrderId={workOrderId} plan={plan} />
      <View style={styles.row}>
        <Button
          variant="outline"
          icon="rectangle-outline"
          label="Rectangle"
          style={styles.button}
          onPress={() => actions.setOutline(RECTANGLE_OUTLINE)}
        />
        <Button
          variant="outline"
          icon="circle-outline"
          label="Circle"
          style={styles.button}
          onPress={() => actions.setOutline(buildCircleOutline(plan))}
        />
        <Button
          role="checkbox"
          aria-checked={isSnapEnabled}
          aria-label="Snap to the grid"
          variant="text"
          icon={isSnapEnabled ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label="Snap"
          style={styles.button}
          onPress={() => editor.setIsSnapEnabled(!isSnapEnabled)}
        />
      </View>
    </Panel>
  );
};

export default OutlinePanel;
