import Icon from './Icon';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** @param {{ options: { value: unknown, label: string, detail?: string }[] }} props */
const OptionSheet = ({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
}) => {
  const handleSelect = option => {
    onClose();
    onChange(option.value);
  };

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.detail}
              trailing={
                isSelected ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" />
                )
              }
              onPress={() => handleSelect(option)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
};

export default OptionSheet;
