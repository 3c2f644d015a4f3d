import RadioRow from './RadioRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** @param {{ options: { value: unknown, label: string, detail?: string }[] }} props */
const OptionSheet = ({
  title,
  subtitle,
  options,
  value,
  listHeader,
  listFooter,
  footer,
  onChange,
  onClose,
}) => {
  const handleSelect = option => {
    onClose();
    onChange(option.value);
  };

  return (
    <Sheet title={title} subtitle={subtitle} footer={footer} onClose={onClose}>
      {listHeader}
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map(option => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            isSelected={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </RowGroup>
      {listFooter}
    </Sheet>
  );
};

export default OptionSheet;
