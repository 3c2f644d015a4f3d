import { useState } from 'react';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import IconText from '../../../controls/IconText';
import useReferenceData from '../../../hooks/useReferenceData';
import { formatDate } from '../../../utils/dates';
import useDeletionRequest from '../useDeletionRequest';
import DeletionRequestSheet from './DeletionRequestSheet';

const PrivacyCard = () => {
  const { branch } = useReferenceData();
  const { request, createRequest } = useDeletionRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestDate = request && formatDate(request.createdAt);

  return (
    <Card>
      <IconText icon="database-outline">
        Pestmark stores your name, e-mail address and licenses, and the records
        and photos that you add. It does not track your location.
      </IconText>
      <IconText icon="share-variant-outline">
        Your branch may share records and photos with third parties, such as
        clients and inspectors.
      </IconText>
      {request ? (
        <Banner
          isInline
          tone="warning"
          icon="clock-outline"
          message={`Deletion requested on ${requestDate}. Waiting for a coordinator.`}
        />
      ) : (
        <Button
          variant="danger"
          label="Request data deletion"
          disabled={!branch}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <DeletionRequestSheet
          retentionYears={branch.retentionYears}
          onConfirm={createRequest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};

export default PrivacyCard;
