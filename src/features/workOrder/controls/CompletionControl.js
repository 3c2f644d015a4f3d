import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import ProgressBar from '../../../controls/ProgressBar';
import { describeMissedTarget } from '../../../core/exposureText';
import { isRunOpen } from '../../../core/treatmentRuns';
import useAction from '../../../hooks/useAction';
import useSession from '../../../hooks/useSession';
import useTreatmentType from '../../../hooks/useTreatmentType';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { selectDraft } from '../../../store/workOrderSelectors';
import { SPACING } from '../../../themes/tokens';
import { showSuccessToast } from '../../../utils/toasts';
import { listCompletionSteps } from '../completionSteps';
import CompletionSheet from './CompletionSheet';

const CompletionControl = ({ workOrderId, onOpenScreen }) => {
  const navigation = useNavigation();
  const { edits } = useSession();
  const workOrder = useWorkOrder(workOrderId);
  const treatmentType = useTreatmentType(workOrderId);
  const draft = useSelector(state => selectDraft(state, workOrderId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const steps = listCompletionSteps({ workOrder, treatmentType, draft });
  const doneCount = steps.filter(step => step.isDone).length;

  const [handleComplete, isCompleting] = useAction(async () => {
    await edits.saveEdit({ type: 'workOrder.complete', workOrderId });
    showSuccessToast('Order completed');
    navigation.goBack();
  });
  const handleOpenScreen = name => {
    setIsSheetOpen(false);
    onOpenScreen(name);
  };

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="secondary" color="textSecondary">
          <AppText variant="labelStrong">{`${doneCount} of ${steps.length}`}</AppText>{' '}
          steps done
        </AppText>
        <ProgressBar label="Steps done" progress={doneCount / steps.length} />
      </View>
      <Button
        label="Complete"
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CompletionSheet
          steps={steps}
          hasOpenRun={workOrder.treatmentRuns.some(isRunOpen)}
          exposureWarning={describeMissedTarget(workOrder, treatmentType)}
          isCompleting={isCompleting}
          onOpenScreen={handleOpenScreen}
          onComplete={handleComplete}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.xs },
  button: { paddingHorizontal: SPACING.lg },
});

export default CompletionControl;
