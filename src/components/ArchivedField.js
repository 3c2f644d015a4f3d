import FormCheckboxRow from '../controls/FormCheckboxRow';
import RowCard from '../controls/RowCard';

/** The `isArchived` of a setup form. `hint` says what archiving does. */
const ArchivedField = ({ control, hint }) => (
  <RowCard>
    <FormCheckboxRow
      control={control}
      name="isArchived"
      title="Archived"
      subtitle={hint}
    />
  </RowCard>
);

export default ArchivedField;
