import { View } from 'react-native';
import Button from '../../../controls/Button';
import IconButton from '../../../controls/IconButton';
import Panel from './Panel';
import PanelHeader from './PanelHeader';
import usePanelStyles from './usePanelStyles';

const DIRECTIONS = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

/** Moves the selected item without a drag. */
const MovePanel = ({
  title,
  subtitle,
  deleteLabel,
  onStep,
  onDelete,
  onDone,
}) => {
  const styles = usePanelStyles();

  return (
    <Panel>
      <PanelHeader title={title} subtitle={subtitle}>
        <Button
          variant="text"
          label="Done"
          style={styles.headerButton}
          onPress={onDone}
        />
      </PanelHeader>
      <View style={styles.row}>
        {Object.entries(DIRECTIONS).map(([name, direction]) => (
          <IconButton
            key={name}
            icon={`arrow-${name}`}
            label={`Move ${name}`}
            color="primary"
            style={styles.iconButton}
            onPress={() => onStep(direction)}
          />
        ))}
        <IconButton
          icon="trash-can-outline"
          label={deleteLabel}
          color="danger"
          style={[styles.iconButton, styles.dangerButton]}
          onPress={onDelete}
        />
      </View>
    </Panel>
  );
};

export default MovePanel;
