import { useState } from 'react';
import OptionSheet from './OptionSheet';
import PickerField from './PickerField';

/** @param {{ options: { value: unknown, label: string, detail?: string }[] }} props */
const SelectField = ({ label, options, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        label={label}
        text={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectField;
