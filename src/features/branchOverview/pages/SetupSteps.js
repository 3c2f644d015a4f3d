import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';

const STEPS = [
  {
    name: 'hasInvitedUser',
    icon: 'account-plus-outline',
    title: 'Invite a technician',
    subtitle: 'They sign in with their e-mail.',
    routeName: 'InviteForm',
  },
  {
    name: 'hasLicense',
    icon: 'card-account-details-outline',
    title: 'Add their license',
    subtitle: 'Every order is carried out under one.',
    routeName: 'LicenseForm',
  },
  {
    name: 'hasWorkOrder',
    icon: 'clipboard-plus-outline',
    title: 'Create the first order',
    subtitle: 'It appears on their phone.',
    routeName: 'WorkOrderForm',
  },
];

/** @param {{ progress: import('../../../api/schema').SetupProgress }} props */
const SetupSteps = ({ progress, onOpen }) => (
  <>
    <SectionTitle>Get your branch started</SectionTitle>
    <RowCard>
      {STEPS.map(({ name, icon, title, subtitle, routeName }) => (
        <ListRow
          key={name}
          leading={
            progress[name] ? (
              <IconBadge icon="check" tone="success" />
            ) : (
              <IconBadge icon={icon} />
            )
          }
          title={title}
          subtitle={progress[name] ? 'Done' : subtitle}
          onPress={() => onOpen(routeName)}
        />
      ))}
    </RowCard>
  </>
);

export default SetupSteps;
