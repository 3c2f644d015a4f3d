import IconText from '../controls/IconText';

/** Marks a record whose latest change is still in the outbox. */
const WaitingNotice = () => (
  <IconText icon="cloud-upload-outline" color="primary">
    Waiting to send
  </IconText>
);

export default WaitingNotice;
