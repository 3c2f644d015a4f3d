import Button from '../controls/Button';
import { NO_PESTS_SPECIES } from '../core/species';
import useAction from '../hooks/useAction';
import useSavePestEntry from '../hooks/useSavePestEntry';

/** Marks `point` as checked and clean in one tap. */
const NoPestsButton = ({ workOrderId, point, ...buttonProps }) => {
  const savePestEntry = useSavePestEntry(workOrderId);
  const [handlePress] = useAction(() =>
    savePestEntry({ pointId: point.id, species: NO_PESTS_SPECIES, level: 0 }),
  );

  return (
    <Button
      icon="check"
      label="No pests"
      aria-label={`No pests at point ${point.order}`}
      onPress={handlePress}
      {...buttonProps}
    />
  );
};

export default NoPestsButton;
