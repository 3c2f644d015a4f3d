import { useState } from 'react';
import Icon from '../../../controls/Icon';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import { listGasLimits } from '../../../core/clearance';
import { formatAmount, formatDose } from '../../../core/products';
import useNow from '../../../hooks/useNow';
import { findById } from '../../../utils/arrays';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeLimits } from '../clearanceText';
import ProductApplicationSheet from './ProductApplicationSheet';

const StepIcon = ({ isDone, isNext }) =>
  isDone ? (
    <Icon name="check-circle" color="success" />
  ) : (
    <Icon name="circle-outline" color={isNext ? 'primary' : 'textSecondary'} />
  );

/** The product applications and, after a fumigant, aeration and clearance. */
const TreatmentSteps = ({ workOrder, isReadOnly, onOpenClearance }) => {
  const { productApplications, siteData, aerationStartedAt, clearedAt } =
    workOrder;
  const nowMs = useNow();
  const [openedId, setOpenedId] = useState(null);
  const openedApplication = findById(productApplications, openedId);
  const limits = listGasLimits(workOrder);
  const isFumigated = limits.length > 0;
  const isAerating = aerationStartedAt !== null;

  return (
    <>
      <RowCard>
        {productApplications.map(application => (
          <ListRow
            key={application.id}
            leading={<StepIcon isDone />}
            title={application.product.name}
            subtitle={`${formatDateTime(
              application.appliedAt,
              nowMs,
            )}\n${joinDetails([
              formatAmount(application),
              formatDose(application, siteData),
              application.lot && `lot ${application.lot}`,
            ])}`}
            onPress={() => setOpenedId(application.id)}
          />
        ))}
        {isFumigated && (
          <ListRow
            leading={<StepIcon isNext isDone={isAerating} />}
            title={isAerating ? 'Aeration started' : 'Aeration'}
            subtitle={
              isAerating
                ? formatDateTime(aerationStartedAt, nowMs)
                : 'Not started'
            }
          />
        )}
        {isFumigated && (
          <ListRow
            leading={
              <StepIcon isNext={isAerating} isDone={clearedAt !== null} />
            }
            title={clearedAt ? 'Cleared for entry' : 'Clearance'}
            subtitle={
              clearedAt
                ? formatDateTime(clearedAt, nowMs)
                : describeLimits(limits)
            }
            onPress={isAerating ? onOpenClearance : undefined}
          />
        )}
      </RowCard>
      {openedApplication && (
        <ProductApplicationSheet
          workOrder={workOrder}
          application={openedApplication}
          isReadOnly={isReadOnly}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
};

export default TreatmentSteps;
