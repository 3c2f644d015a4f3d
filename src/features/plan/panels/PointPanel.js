import { View } from 'react-native';
import PointMarker from '../../../components/PointMarker';
import Button from '../../../controls/Button';
import IconButton from '../../../controls/IconButton';
import { describeFindings, formatShortPointName } from '../../../core/points';
import { SIZES } from '../../../themes/tokens';
import Panel from './Panel';
import PanelHeader from './PanelHeader';
import usePanelStyles from './usePanelStyles';

const PointPanel = ({
  summary,
  isReadOnly,
  onOpen,
  onEdit,
  onAddPest,
  onTakeReading,
}) => {
  const styles = usePanelStyles();
  const { point, level, isChecked } = summary;

  return (
    <Panel>
      <PanelHeader
        leading={
          <PointMarker
            number={point.order}
            level={level}
            isChecked={isChecked}
            size={SIZES.badge}
          />
        }
        title={formatShortPointName(point)}
        subtitle={describeFindings(summary)}
        onPress={onOpen}
      >
        {!isReadOnly && (
          <IconButton
            icon="pencil-outline"
            label="Edit point"
            color="textSecondary"
            style={styles.headerButton}
            onPress={onEdit}
          />
        )}
      </PanelHeader>
      {!isReadOnly && (
        <View style={styles.row}>
          <Button
            variant="outline"
            icon="bug-outline"
            label="Add pest"
            style={styles.button}
            onPress={onAddPest}
          />
          <Button
            icon="gauge"
            label="Take reading"
            style={styles.button}
            onPress={onTakeReading}
          />
        </View>
      )}
    </Panel>
  );
};

export default PointPanel;
