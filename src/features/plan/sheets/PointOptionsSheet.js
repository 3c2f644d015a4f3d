import Icon from '../../../controls/Icon';
import ListRow from '../../../controls/ListRow';
import RowGroup from '../../../controls/RowGroup';
import Sheet from '../../../controls/Sheet';

const PointOptionsSheet = ({ title, onMove, onRename, onDelete, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      <ListRow
        leading={<Icon name="pencil-outline" />}
        title="Rename"
        onPress={onRename}
      />
      <ListRow
        leading={<Icon name="arrow-all" />}
        title="Move"
        onPress={onMove}
      />
      <ListRow
        leading={<Icon name="trash-can-outline" color="danger" />}
        title="Delete point"
        onPress={onDelete}
      />
    </RowGroup>
  </Sheet>
);

export default PointOptionsSheet;
