import { useState } from 'react';
import Button from './Button';
import RowCard from './RowCard';

const COLLAPSED_ROW_COUNT = 5;

/** A RowCard that shows the first `items` until it is expanded. `renderRow` sets each row's key. */
const ExpandableRowCard = ({ items, renderRow }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <RowCard>
      {visibleItems.map(renderRow)}
      {items.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowCard>
  );
};

export default ExpandableRowCard;
