import Icon from './Icon';
import ListRow from './ListRow';

/** The whole row toggles, because a checkbox alone is too small for a glove. */
const CheckboxRow = ({ value, onChange, ...rowProps }) => (
  <ListRow
    role="checkbox"
    aria-checked={value}
    trailing={
      value ? (
        <Icon name="checkbox-marked" color="primary" />
      ) : (
        <Icon name="checkbox-blank-outline" />
      )
    }
    onPress={() => onChange(!value)}
    {...rowProps}
  />
);

export default CheckboxRow;
