import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';
import { listAttentionRows } from '../attentionRows';

const AttentionList = ({ overview, onOpen }) => {
  const rows = listAttentionRows(overview);

  if (rows.length === 0 && !overview.setup.hasWorkOrder) {
    return null;
  }
  return (
    <>
      <SectionTitle>Needs attention</SectionTitle>
      <RowCard>
        {rows.map(({ icon, tone, title, subtitle, routeName, params }) => (
          <ListRow
            key={title}
            leading={<IconBadge icon={icon} tone={tone} />}
            title={title}
            subtitle={subtitle}
            onPress={() => onOpen(routeName, params)}
          />
        ))}
        {rows.length === 0 && (
          <ListRow
            leading={<IconBadge icon="check-all" tone="success" />}
            title="Nothing right now"
            subtitle="Overdue orders and problems appear here."
          />
        )}
      </RowCard>
    </>
  );
};

export default AttentionList;
