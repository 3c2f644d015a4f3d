import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import ScreenScrollView from '../../../controls/ScreenScrollView';
import { DEFAULT_PLAN } from '../../../core/workOrderView';
import useSaveEdit from '../../../hooks/useSaveEdit';
import PlanSizeFields from '../controls/PlanSizeFields';
import { buildPlanEdit } from '../planEdits';
import usePlanSizeForm from '../usePlanSizeForm';

const PlanSetup = ({ workOrder }) => {
  const saveEdit = useSaveEdit();
  const { form, isSaving, handleSave } = usePlanSizeForm(DEFAULT_PLAN, size =>
    saveEdit(buildPlanEdit(workOrder, size)),
  );

  return (
    <ScreenScrollView>
      <Card>
        <CardHeader
          icon="floor-plan"
          title="How big is the site?"
          subtitle="As seen from above. For a silo, enter its diameter twice."
        />
        <PlanSizeFields form={form} onSubmit={handleSave} />
        <Button label="Draw the plan" isBusy={isSaving} onPress={handleSave} />
      </Card>
    </ScreenScrollView>
  );
};

export default PlanSetup;
