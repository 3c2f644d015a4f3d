import { useState } from 'react';
import Button from '../../../controls/Button';
import OptionSheet from '../../../controls/OptionSheet';
import TextField from '../../../controls/TextField';
import { containsAllWords } from '../../../utils/search';

const PAGE_ROW_COUNT = 20;

/** An OptionSheet for up to 200 points: a long list is searched, and rendered a page at a time. */
const PointSheet = ({ options, onAddPoint, ...sheetProps }) => {
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const matches = options.filter(({ label }) =>
    containsAllWords(label, searchText),
  );

  const searchField = (
    <TextField
      label="Number or name"
      icon="magnify"
      autoCorrect={false}
      hint={
        matches.length === 0 ? 'No point has this number or name.' : undefined
      }
      onChangeText={setSearchText}
    />
  );
  const moreButton = (
    <Button
      variant="text"
      label="Show more points"
      onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
    />
  );

  return (
    <OptionSheet
      title="Point"
      options={matches.slice(0, rowCount)}
      listHeader={options.length > PAGE_ROW_COUNT && searchField}
      listFooter={matches.length > rowCount && moreButton}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label="Add point"
          onPress={onAddPoint}
        />
      }
      {...sheetProps}
    />
  );
};

export default PointSheet;
