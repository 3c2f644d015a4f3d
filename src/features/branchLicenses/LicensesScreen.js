import BranchHeader from '../../components/BranchHeader';
import ChipRow from '../../controls/ChipRow';
import EmptyState from '../../controls/EmptyState';
import FilterChip from '../../controls/FilterChip';
import FloatingButton from '../../controls/FloatingButton';
import Screen from '../../controls/Screen';
import ScreenList from '../../controls/ScreenList';
import {
  EXPIRY_WARNING_DAYS,
  isLicenseExpired,
  isLicenseExpiring,
} from '../../core/licenses';
import useReferenceData from '../../hooks/useReferenceData';
import useToday from '../../hooks/useToday';
import BranchLicenseCard from './items/BranchLicenseCard';

const CATEGORIES = {
  all: {
    label: 'All',
    emptyTitle: 'No licenses yet',
    emptyHint: 'Add one for each person who carries out orders.',
    isMatch: () => true,
  },
  expiring: {
    label: 'Expiring',
    emptyTitle: 'No license expires soon',
    emptyHint: `A license appears here ${EXPIRY_WARNING_DAYS} days before it expires.`,
    isMatch: (license, today, holder) =>
      holder?.isActive && isLicenseExpiring(license, today),
  },
  expired: {
    label: 'Expired',
    emptyTitle: 'No expired licenses',
    isMatch: isLicenseExpired,
  },
};

const LicensesScreen = ({ navigation, route }) => {
  const category = route.params?.category ?? 'all';
  const { licenses, users } = useReferenceData();
  const today = useToday();

  const findHolder = license =>
    users.find(user => user.id === license.holderId);
  const sortedLicenses = licenses
    .filter(license => !findHolder(license)?.erasedAt)
    .sort((a, b) => a.expiresAt.localeCompare(b.expiresAt));
  const listMatches = name =>
    sortedLicenses.filter(license =>
      CATEGORIES[name].isMatch(license, today, findHolder(license)),
    );

  return (
    <Screen>
      <BranchHeader
        title="Licenses"
        subtitle={sortedLicenses.length > 0 && 'Tap one to edit or renew it'}
      />
      <ScreenList
        hasFloatingButton
        data={listMatches(category)}
        keyExtractor={license => license.id}
        renderItem={({ item }) => (
          <BranchLicenseCard
            license={item}
            today={today}
            onPress={() =>
              navigation.navigate('LicenseForm', { licenseId: item.id })
            }
          />
        )}
        ListHeaderComponent={
          <ChipRow>
            {Object.entries(CATEGORIES).map(([name, { label }]) => (
              <FilterChip
                key={name}
                label={label}
                count={listMatches(name).length}
                isSelected={name === category}
                onPress={() => navigation.setParams({ category: name })}
              />
            ))}
          </ChipRow>
        }
        ListEmptyComponent={
          <EmptyState
            icon="card-account-details-outline"
            title={CATEGORIES[category].emptyTitle}
            hint={CATEGORIES[category].emptyHint}
          />
        }
      />
      <FloatingButton
        icon="plus"
        label="New license"
        onPress={() => navigation.navigate('LicenseForm')}
      />
    </Screen>
  );
};

export default LicensesScreen;
