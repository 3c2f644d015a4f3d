import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { listSiteSuggestions } from '../../../api/workOrdersApi';
import FormTextField from '../../../controls/FormTextField';
import Icon from '../../../controls/Icon';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../../../core/limits';
import { buildNameRules, buildTextRules } from '../../../core/textRules';
import useSession from '../../../hooks/useSession';
import useDebouncedValue from '../useDebouncedValue';

const MAX_SUGGESTION_COUNT = 3;
const CLIENT_RULES = buildNameRules('Enter the client’s name.');
const ADDRESS_RULES = buildTextRules({
  maxLength: MAX_ADDRESS_LENGTH,
  requiredMessage: 'Enter the address of the site.',
});

const SiteSuggestions = ({ form, name, onSelect }) => {
  const { api } = useSession();
  const search = useDebouncedValue(
    useWatch({ control: form.control, name }).trim(),
  );
  const isSearchable = search !== '' && search.length <= MAX_NAME_LENGTH;
  // Suggestions are optional, so a failed request shows none.
  const { data } = useQuery({
    queryKey: ['siteSuggestions', search],
    queryFn: () => listSiteSuggestions(api, search),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  });

  if (!isSearchable || !data?.items.length) {
    return null;
  }
  return (
    <RowCard>
      {data.items.slice(0, MAX_SUGGESTION_COUNT).map(site => (
        <ListRow
          key={`${site.clientName}\n${site.addressLabel}`}
          leading={<Icon name="history" />}
          title={site.clientName}
          subtitle={site.addressLabel}
          trailing={<Icon name="arrow-top-left" />}
          onPress={() => onSelect(site)}
        />
      ))}
    </RowCard>
  );
};

/** The client and the address. Earlier sites are suggested under the field that was last typed in. */
const ClientFields = ({ form }) => {
  const [typedName, setTypedName] = useState(null);

  const handleSelect = site => {
    Keyboard.dismiss();
    setTypedName(null);
    for (const [name, value] of Object.entries(site)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  };
  const renderSuggestions = name =>
    typedName === name && (
      <SiteSuggestions form={form} name={name} onSelect={handleSelect} />
    );

  return (
    <>
      <FormTextField
        control={form.control}
        name="clientName"
        rules={{ ...CLIENT_RULES, onChange: () => setTypedName('clientName') }}
        label="Client"
        autoCapitalize="words"
        onNext={() => form.setFocus('addressLabel')}
      />
      {renderSuggestions('clientName')}
      <FormTextField
        control={form.control}
        name="addressLabel"
        rules={{
          ...ADDRESS_RULES,
          onChange: () => setTypedName('addressLabel'),
        }}
        label="Address"
        autoCapitalize="words"
      />
      {renderSuggestions('addressLabel')}
    </>
  );
};

export default ClientFields;
