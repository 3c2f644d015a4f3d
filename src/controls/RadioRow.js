import Icon from './Icon';
import ListRow from './ListRow';

const RadioRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      isSelected ? (
        <Icon name="radiobox-marked" color="primary" />
      ) : (
        <Icon name="radiobox-blank" />
      )
    }
    {...rowProps}
  />
);

export default RadioRow;
